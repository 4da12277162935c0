import Big from 'big.js';
import { z } from 'zod';

export interface DecimalRule {
  /** Places kept, rounding half-up. */
  places: number;
  max: number;
  /** Zero unless stated. */
  min?: number;
}

const PLAIN_DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DIGITS = /^\d{1,3}([\s.,'’]\d{3})+([.,]\d*)?$/;
const THOUSANDS_OR_FRACTION = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** For callers of the API: JSON numbers are floats, which cannot hold every amount. */
const NOT_AS_TEXT = 'Send it as a decimal string, such as "85.50"';

function whyUnreadable(text: string): string | null {
  if (text === '') return 'Enter a number';
  if (THOUSANDS_OR_FRACTION.test(text)) {
    const asThousands = text.replace(/[.,]/, '');
    return `${text} can be read two ways. Type ${asThousands}, or use at most two decimals`;
  }
  if (PLAIN_DECIMAL.test(text)) return null;
  return GROUPED_DIGITS.test(text)
    ? 'Leave out thousands separators, as in 1234,50'
    : 'Use digits with one comma or point, as in 12,50';
}

/** A number as people type it, with a comma or a point, read into an exact decimal. */
export function typedDecimal({ places, max, min = 0 }: DecimalRule) {
  return z
    .string({ error: ({ input }) => (typeof input === 'number' ? NOT_AS_TEXT : 'Enter a number') })
    .trim()
    .max(24, { error: 'That number is too long', abort: true })
    .transform((typed, context) => {
      const refuse = (message: string) => {
        context.addIssue(message);
        return z.NEVER;
      };
      const text = typed.replace('−', '-');
      const problem = whyUnreadable(text);
      if (problem) return refuse(problem);

      const exact = new Big(text.replace(',', '.'));
      if (exact.lt(min)) return refuse(min === 0 ? 'Cannot be negative' : `At least ${min}`);
      const rounded = exact.round(places, Big.roundHalfUp);
      return rounded.gt(max) ? refuse(`At most ${max}`) : rounded;
    });
}
