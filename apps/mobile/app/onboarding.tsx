export { OnboardingScreen as default } from '@/modules/profile/OnboardingScreen';
