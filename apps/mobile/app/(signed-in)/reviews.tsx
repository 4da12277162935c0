export { ReviewsScreen as default } from '@/modules/reviews/ReviewsScreen';
