export { InstallNotice } from './InstallNotice';
