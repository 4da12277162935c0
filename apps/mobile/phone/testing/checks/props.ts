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

const PROP_TYPES = [
  [/^aria-(busy|disabled|expanded|hidden|modal|selected)$/, isBoolean],
  [/^(accessible|collapsable|editable|focusable|multiline|readOnly|autoFocus)$/, isBoolean],
  [/^(aria-label|accessibilityLabel|accessibilityHint|placeholder|value|testID)$/, isString],
  [/^(numberOfLines|maxLength|maxFontSizeMultiplier)$/, isNumber],
  [/[cC]olor$/, isColour],
  [/^(aria-live|accessibilityLiveRegion)$/, oneOf('polite assertive off none')],
  [/^accessibilityState$/, ({ checked, ...rest }) => given(rest).every(([, on]) => isBoolean(on))],
];

const given = (record) => Object.entries(record).filter(([, value]) => (value ?? null) !== null);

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

const describe = ([name, value]) => `${name} cannot be ${JSON.stringify(value)}`;

/** What React Native would refuse or drop among the props of one of its own views. */
export function faultsInProps({ style, contentContainerStyle, ...props }) {
  const styles = [style, contentContainerStyle].flatMap((one) =>
    given(StyleSheet.flatten(one) ?? {}),
  );
  // A view takes a style that is given as a prop as it takes any other.
  styles.push(...given(props).filter(([name]) => name in styleAttributes));
  return [
    ...styles.filter(([name, value]) => !isValidStyle(name, value)),
    ...given(props).filter(([name, value]) => !fitsType(PROP_TYPES, name, value)),
  ].map(describe);
}
