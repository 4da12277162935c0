export { AccountActions } from './AccountActions';
