import { processColor, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const isNumber = Number.isFinite;
const isLength = (value) => isNumber(value) || /^(-?[\d.]+%|auto)$/.test(value);
const isColour = (value) => (processColor(value) ?? null) !== null;
const isBoolean = (value) => typeof value === 'boolean';
const isString = (value) => typeof value === 'string';
const oneOf = (words) => (value) => words.split(' ').includes(value);

// The types that the view managers read these as. Android throws on any other.
const STYLE_TYPES = [
  [/^transform$/, (value) => Array.isArray(value) || isString(value)],
  [/[cC]olor$/, isColour],
  [/^(opacity|zIndex|flex|flexGrow|flexShrink|fontSize|lineHeight|letterSpacing)$/, isNumber],
  [/^border\w*Width$/, isNumber],
  [/^(margin|padding|inset|min|max)|^(width|height|top|left|right|bottom)$/, isLength],
  [/(Radius|[gG]ap|Basis)$/, isLength],
  [/^fontFamily$/, isString],
  [/^position$/, oneOf('absolute relative static')],
  [/^display$/, oneOf('flex none contents')],
  [/^overflow$/, oneOf('visible hidden scroll')],
  [/^pointerEvents$/, oneOf('auto none box-none box-only')],
];

const FLAGS = ['busy', 'disabled', 'expanded', 'selected'];

const PROP_TYPES = [
  [/^aria-(busy|disabled|expanded|hidden|modal|selected)$/, isBoolean],
  [/^(accessible|collapsable|editable|focusable|multiline|readOnly|autoFocus)$/, isBoolean],
  [/^(aria-label|accessibilityLabel|accessibilityHint|placeholder|value|testID)$/, isString],
  [/^(numberOfLines|maxLength|maxFontSizeMultiplier)$/, isNumber],
  [/[cC]olor$/, isColour],
  [/^(aria-live|accessibilityLiveRegion)$/, oneOf('polite assertive off none')],
  [/^accessibilityState$/, (state) => FLAGS.every((flag) => isBoolean(state[flag] ?? false))],
];

const fitsType = (types, name, value) =>
  types.find(([names]) => names.test(name))?.[1](value) ?? true;

function isValidStyle(name, value) {
  const attribute = styleAttributes[name];
  if (!attribute || !fitsType(STYLE_TYPES, name, value)) return false;
  try {
    attribute.process?.(value);
    return true;
  } catch {
    return false;
  }
}

const verdicts = { style: new Map(), prop: new Map() };
const validators = {
  style: isValidStyle,
  prop: (name, value) => fitsType(PROP_TYPES, name, value),
};

/** The same few values come by at every look, so each is judged once. */
function isValid(kind, name, value) {
  if (typeof value === 'function') return true;
  if (typeof value === 'object') return validators[kind](name, value);
  const key = `${name} ${typeof value} ${value}`;
  if (!verdicts[kind].has(key)) verdicts[kind].set(key, validators[kind](name, value));
  return verdicts[kind].get(key);
}

function faultsIn(record, kindOf) {
  return Object.keys(record ?? {})
    .filter((name) => (record[name] ?? null) !== null && !isValid(kindOf(name), name, record[name]))
    .map((name) => `${name} cannot be ${JSON.stringify(record[name])}`);
}

/** What React Native would refuse or drop among the props of one of its own views. */
export function faultsInProps(props) {
  return [
    ...faultsIn(StyleSheet.flatten(props.style), () => 'style'),
    ...faultsIn(StyleSheet.flatten(props.contentContainerStyle), () => 'style'),
    // A view takes a style that is given as a prop as it takes any other.
    ...faultsIn(props, (name) => (name in styleAttributes ? 'style' : 'prop')),
  ];
}
