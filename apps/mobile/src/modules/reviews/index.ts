export { ReviewPrompt } from './ReviewPrompt';
export { useReviewReminder } from './use-passengers';
