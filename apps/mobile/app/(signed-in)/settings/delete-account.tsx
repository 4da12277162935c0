export { DeleteAccountScreen as default } from '@/modules/account/DeleteAccountScreen';
