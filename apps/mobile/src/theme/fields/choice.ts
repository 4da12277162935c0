import type { Option } from '../controls/Chips';
import type { PillProps } from '../content/Pill';

/** A control whose value is chosen, not typed. Nothing chosen is the empty string. */
export interface ChoiceProps {
  /** Its name for screen readers. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
  pill?: PillProps | null;
}

export interface SelectProps extends ChoiceProps {
  options: readonly Option[];
}

export interface MomentProps extends ChoiceProps {
  /** The value is `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  mode: 'date' | 'time';
  /** Offers to empty it again. */
  clearable?: boolean;
}

/** Stands for a value that was never recorded, or that this version of the app does not know. */
export const UNKNOWN = '—';

/** What a picker shows when its value is none of its options. */
export function blankOf({ value, placeholder = 'Choose' }: SelectProps) {
  return value === '' ? placeholder : UNKNOWN;
}

/** A picker always shows one of its items, so a value that is none of them gets a blank item. */
export function itemsOf(props: SelectProps) {
  const { options, value } = props;
  const listed = options.some((option) => option.value === value);
  return listed ? options : [{ value, label: blankOf(props) }, ...options];
}

/** Options from core's values and their labels. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
