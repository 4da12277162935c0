export const USUAL_REVIEW_TEXT = 'Thank you for flying with me! Would you leave a short review?';

interface Sender {
  name: string;
  reviewUrl: string;
  reviewText: string | null;
}

/** With a space around each, so that "Jan" is not found in "January". */
const wordsOf = (text: string) => ` ${(text.match(/[\p{L}\p{N}]+/gu) ?? []).join(' ')} `;

/** The pilot's wording, followed by the link and the sender unless it already holds them. */
export function reviewMessage({ name, reviewUrl, reviewText }: Sender): string {
  const text = reviewText ?? USUAL_REVIEW_TEXT;
  const isSigned = wordsOf(text.replaceAll(reviewUrl, '')).includes(wordsOf(name));
  return [text, !text.includes(reviewUrl) && reviewUrl, !isSigned && name]
    .filter(Boolean)
    .join('\n');
}
