import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { takeFaults } from './checks/faults';
import { pass } from './time';

const PATIENCE_STEPS = 6;

export const hostsOf = (type, under = screen.UNSAFE_root) =>
  under.findAll((node) => node.type === type);

/** What a finger can reach: the uppermost sheet, or else the screen. */
export const front = () => hostsOf('Modal').at(-1) ?? screen.UNSAFE_root;

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** Screens further back in the stack stay mounted. */
function isCovered(node) {
  if (!node) return false;
  return (node.type === 'RNSScreen' && isHiddenFromAccessibility(node)) || isCovered(node.parent);
}

/** Every line that shows, in order: texts, and what is typed in fields. */
export function shownLines(under = screen.UNSAFE_root) {
  const linesOf = (node) => {
    if (typeof node === 'string' || (node.type === 'RNSScreen' && isCovered(node))) return [];
    if (node.type === 'TextInput') return node.props.value || [];
    return node.type === 'Text' ? textOf(node) : node.children.flatMap(linesOf);
  };
  return [linesOf(under)].flat().map((line) => line.replace(/\s+/g, ' ').trim());
}

export const matches = (text, sought) =>
  typeof sought === 'string' ? text === sought : sought.test(text);

export const shows = (sought) => shownLines().some((line) => matches(line, sought));

/** Gives the app three seconds of its own time to show something. */
export async function eventually(look, description) {
  for (let step = 0; step <= PATIENCE_STEPS; step++) {
    const found = look();
    if (found) return found;
    await pass(500);
  }
  const lines = [`Found no ${description}. The screen shows:`, shownLines().join(' | ')];
  throw new Error([...lines, ...takeFaults()].join('\n'));
}

/** Fails unless each of these is a whole line on the screen, or matches one. */
export async function see(...texts) {
  for (const text of texts) await eventually(() => shows(text), `text ${text}`);
}

const CONTROL = /^(button|radio|checkbox|switch|link|tab)$/;

export const controls = (name) => within(front()).queryAllByRole(CONTROL, name && { name });

/** By its label, or by a line of its text. Of several, the last drawn, unless `nth` says. */
export const control = (name, nth = -1) =>
  eventually(() => controls(name).at(nth), `control named ${name}`);

const FIELDS = ['TextInput', 'RNCAndroidDialogPicker'];
const isField = ({ type, props }) => FIELDS.includes(type) || props.onResponderRelease;

/** A text box, picker, or date or time field, by its label. */
export const field = (label, nth = 0) =>
  eventually(
    () => within(front()).queryAllByLabelText(label).filter(isField).at(nth),
    `field labelled ${label}`,
  );

/** What a field shows: its typing, or its choice in words. */
export async function valueOf(label, nth = 0) {
  const { props } = await field(label, nth);
  return props.value ?? props.items?.[props.selected].label ?? props.accessibilityValue?.text;
}
