export { NewOperatorScreen as default } from '@/modules/operators/NewOperatorScreen';
