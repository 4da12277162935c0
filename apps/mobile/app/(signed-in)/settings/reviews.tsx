export { ReviewSettingsScreen as default } from '@/modules/profile/ReviewSettingsScreen';
