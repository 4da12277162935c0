export const USUAL_REVIEW_TEXT =
  'Thank you for flying with me today! Would you leave a short review?';

interface Sender {
  name: string;
  reviewUrl: string;
  reviewText: string | null;
}

/** The pilot's wording, followed by the link and the sender unless it already holds them. */
export function reviewMessage({ name, reviewUrl, reviewText }: Sender): string {
  const text = reviewText ?? USUAL_REVIEW_TEXT;
  const missing = [reviewUrl, name].filter((part) => !text.includes(part));
  return [text, ...missing].join('\n');
}

/** A number as it was typed, such as `+386 (0)41 123-456`, in the form that a phone dials. */
export function diallable(phone: string): string {
  const international = /^\(?(\+|00)/.test(phone);
  return (international ? phone.replace('(0)', '') : phone).replace(/[^\d+]/g, '');
}
