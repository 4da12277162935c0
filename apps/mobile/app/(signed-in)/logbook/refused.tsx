export { RefusedScreen as default } from '@/modules/flights/RefusedScreen';
