import type { TextColour } from '../content/Text';

/** What a pill, a notice or an icon square says about its subject. */
export const tones = {
  neutral: { wash: 'bg-line', colour: 'muted' },
  accent: { wash: 'bg-accent-wash', colour: 'accent-text' },
  good: { wash: 'bg-good-wash', colour: 'good' },
  warning: { wash: 'bg-warning-wash', colour: 'warning' },
  danger: { wash: 'bg-danger-wash', colour: 'danger' },
} satisfies Record<string, { wash: string; colour: TextColour }>;

export type Tone = keyof typeof tones;
