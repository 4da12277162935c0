import Big from 'big.js';
import { z } from 'zod';
import { visibleText, withoutLabel } from '../fields/pasted';

export interface DecimalRule {
  /** Places kept, rounding half-up. With none, a fraction is refused. */
  places: number;
  max: number;
  /** Zero unless stated. */
  min?: number;
  /** The unit that a copy may bring along, such as `/\s*min$/i`. Any other is refused. */
  unit?: RegExp;
}

const PLAIN_DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const WHOLE_NUMBER = /^-?\d+([.,]0{0,2})?$/;
const GROUPED_DIGITS = /^\d{1,3}([\s.,'’]\d{3})+([.,]\d*)?$/;
const THOUSANDS_OR_FRACTION = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** For callers of the API: JSON numbers are floats, which cannot hold every amount. */
const NOT_AS_TEXT = 'Send it as a decimal string, such as "85.50"';

function whyUnreadable(text: string, { places, max }: DecimalRule): string | null {
  if (text === '') return 'Enter a number';
  const asThousands = text.replace(/[.,]/, '');
  const isAmbiguous = THOUSANDS_OR_FRACTION.test(text);
  if (isAmbiguous && Math.abs(Number(asThousands)) <= max) {
    const otherwise = places === 0 ? '' : ', or use at most two decimals';
    return `${text} can be read two ways. Type ${asThousands}${otherwise}`;
  }
  if (!isAmbiguous && !PLAIN_DECIMAL.test(text) && GROUPED_DIGITS.test(text)) {
    return `Leave out thousands separators, as in ${places === 0 ? '1234' : '1234,50'}`;
  }
  if (places === 0) return WHOLE_NUMBER.test(text) ? null : 'Enter a whole number';
  if (isAmbiguous) return 'At most two decimals';
  return PLAIN_DECIMAL.test(text) ? null : 'Use digits with one comma or point, as in 12,50';
}

/** A number as people type it, with a comma or a point, read into an exact decimal. */
export function typedDecimal(rule: DecimalRule) {
  const { places, max, min = 0, unit } = rule;
  return z
    .string({ error: ({ input }) => (typeof input === 'number' ? NOT_AS_TEXT : 'Enter a number') })
    .overwrite((typed) => withoutLabel(visibleText(typed)))
    .max(24, { error: 'That number is too long', abort: true })
    .transform((typed, context) => {
      const refuse = (message: string) => {
        context.addIssue(message);
        return z.NEVER;
      };
      const text = unit ? typed.replace(unit, '') : typed;
      const problem = whyUnreadable(text, rule);
      if (problem) return refuse(problem);

      const exact = new Big(text.replace(',', '.'));
      if (exact.lt(min)) return refuse(min === 0 ? 'Cannot be negative' : `At least ${min}`);
      const rounded = exact.round(places, Big.roundHalfUp);
      return rounded.gt(max) ? refuse(`At most ${max}`) : rounded;
    });
}
