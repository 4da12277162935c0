import { screen } from '@testing-library/react-native';
import { outside } from '../outside';
import { reportFault } from './faults';
import { faultsInProps } from './props';

const { rules } = JSON.parse(outside.styles);

/** The views that the app draws with. A library's own have props of their own. */
const CORE_VIEWS = ['View', 'Text', 'TextInput', 'Image', 'RCTScrollView', 'ActivityIndicator'];

const textUnder = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(textUnder).join(' ');

function inspect(node, inText) {
  if (typeof node === 'string') {
    if (!inText) reportFault(`The string "${node}" stands outside any Text`);
    return;
  }
  const { type, props, children } = node;
  const faults = CORE_VIEWS.includes(type) ? faultsInProps(props) : [];
  // Phosphor names its icons by a class, for the web.
  if (props.className && !type.startsWith('RNSVG'))
    faults.push(`the classes "${props.className}" are not applied`);
  for (const fault of faults) {
    const name = props.accessibilityLabel ?? props['aria-label'] ?? textUnder(node).slice(0, 40);
    reportFault(`${type} "${name}": ${fault}`);
  }
  for (const child of children ?? []) inspect(child, type === 'Text');
}

/** nativewind notes each class that a view has asked for. */
function inspectClasses() {
  for (const name of globalThis.__css_interop.styles.keys()) {
    if (name === '' || name.startsWith('web:') || /^group(\/|$)/.test(name)) continue;
    if (!rules[name] || rules[name].warnings?.some(({ property }) => !property.startsWith('-'))) {
      reportFault(`The class "${name}" does nothing on a phone`);
      globalThis.__css_interop.styles.delete(name);
    }
  }
}

/** Looks at everything that is drawn just now for what a phone would refuse or drop. */
export function inspectScreen() {
  if (screen.isDetached) return;
  for (const node of [screen.toJSON() ?? []].flat()) inspect(node, false);
  inspectClasses();
}
