export { WaitingScreen as default } from '@/modules/sync/WaitingScreen';
