import { act, fireEvent, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { inspectScreen } from './checks/screen';
import { system } from './native/system';
import { control, controls, textOf, eventually, field, front, hostsOf, matches } from './reading';
import { pass, settle, tick } from './time';

const android = Platform.OS === 'android';

const finger = userEvent.setup({
  advanceTimers(milliseconds) {
    inspectScreen();
    tick(milliseconds);
  },
});

const isShielded = () =>
  hostsOf('View', front()).some(({ props }) => props.testID === 'tap-shield');

/** A tap with no pause after it. The next `touch` lands on the same spot, as in a double tap. */
export async function touch(target, nth = -1) {
  const element = target.props ? target : await control(target, nth);
  if (element.props.accessibilityState?.disabled) throw new Error(`${target} is disabled`);
  if (!isShielded()) await finger.press(element);
}

/** Taps a control by its name, or an element. */
export async function tap(target, nth = -1) {
  if (isShielded()) await settle();
  await touch(target, nth);
  await settle();
}

/** Replaces what is typed in a text box. */
export async function fill(label, text, nth = 0) {
  const input = await field(label, nth);
  if (input.props.readOnly) throw new Error(`${label} is read-only`);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  await settle();
}

function positionOf(option, { items }) {
  const position = items.findIndex(({ label }) => matches(label, option));
  if (position >= 0) return position;
  throw new Error(`No option ${option} among ${items.map(({ label }) => label).join(' | ')}`);
}

/** Picks an option of a picker, through the platform's own dialog or wheel. */
export async function choose(label, option, nth = 0) {
  const picker = await field(label, nth);
  if (android) {
    fireEvent(picker, 'select', { nativeEvent: { position: positionOf(option, picker.props) } });
    return settle();
  }
  await tap(picker);
  const [wheel] = hostsOf('RNCPicker', front());
  const newIndex = positionOf(option, wheel.props);
  const newValue = wheel.props.items[newIndex].value;
  fireEvent(wheel, 'change', { nativeEvent: { newIndex, newValue } });
  await tap('Done');
}

/** Sets a date field to `2027-03-31`, or a time field to `23:30`. */
export async function setMoment(label, value, nth = 0) {
  const moment = new Date(value.includes(':') ? `2025-01-15T${value}` : `${value}T12:00`);
  await tap(await field(label, nth));
  if (android) {
    system.picker.choose(moment);
    system.picker = null;
    return settle();
  }
  const [picker] = hostsOf('RNDateTimePicker', front());
  fireEvent(picker, 'change', { nativeEvent: { timestamp: moment.getTime(), utcOffset: 0 } });
  await tap('Done');
}

/** Presses a button of the system's dialog, and gives the dialog's title and message. */
export async function answer(text) {
  const { title, message, buttons } = await eventually(() => system.dialog, 'dialog');
  const button = buttons.find((one) => matches(one.text, text));
  if (!button) throw new Error(`"${title}" has no button ${text}`);
  system.dialog = null;
  button.onPress?.();
  await settle();
  return { title, message };
}

/** Android's own Back. On iOS, the sheet's Close or the screen's Back. */
export async function goBack() {
  const sheet = hostsOf('Modal').at(-1);
  if (!android) return tap(sheet ? 'Close' : 'Back');
  if (sheet) sheet.props.onRequestClose();
  else DeviceEventEmitter.emit('hardwareBackPress');
  await settle();
}

/** Puts a finger on every control and slides it off. Gives the names of those that did not react. */
export async function pressEveryControl() {
  const all = controls().filter(({ props }) => !props.accessibilityState?.disabled);
  const looks = () => all.map(({ props }) => JSON.stringify([props.style, props.transform]));
  const event = { persist() {}, currentTarget: { measure() {} }, nativeEvent: {} };
  const send = (name) => act(async () => all.forEach(({ props }) => props[name]?.(event)));

  const resting = looks();
  await send('onResponderGrant');
  inspectScreen();
  const pressed = looks();
  await send('onResponderTerminate');
  await pass(200);
  return all
    .filter((_, index) => pressed[index] === resting[index])
    .map((one) => one.props.accessibilityLabel ?? textOf(one));
}
