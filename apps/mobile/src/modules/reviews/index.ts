export const ReviewPrompt = () => null;
