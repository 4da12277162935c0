import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';

const variants = {
  figure: 'font-strong text-figure',
  title: 'font-strong text-title',
  heading: 'font-strong text-heading',
  button: 'font-strong text-control',
  control: 'font-regular text-control',
  strong: 'font-strong text-body',
  body: 'font-regular text-body',
  detail: 'font-regular text-detail',
  caption: 'font-strong text-detail',
  label: 'font-label text-label uppercase tracking-[1.2px]',
  pill: 'font-strong text-label',
};

const colours = {
  ink: 'text-ink',
  muted: 'text-muted',
  'accent-text': 'text-accent-text',
  'on-accent': 'text-on-accent',
  'on-lead': 'text-on-lead',
  'lead-label': 'text-lead-label',
  good: 'text-good',
  warning: 'text-warning',
  danger: 'text-danger',
  print: 'text-print',
};

export type TextColour = keyof typeof colours;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** Muted for details and labels, else ink. */
  colour?: TextColour;
}

export function Text({ variant = 'body', colour, className, ...props }: Props) {
  const quiet = variant === 'detail' || variant === 'label';
  const large = variant === 'figure' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={large ? 1.4 : 2}
      // A phone breaks a word that is too long for its line. A browser must be told to.
      className={clsx(
        'web:[overflow-wrap:anywhere]',
        variants[variant],
        colours[colour ?? (quiet ? 'muted' : 'ink')],
        className,
      )}
      {...props}
    />
  );
}
