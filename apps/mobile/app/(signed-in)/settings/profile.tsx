export { ProfileScreen as default } from '@/modules/profile/ProfileScreen';
