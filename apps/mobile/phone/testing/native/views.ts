import { Dimensions, Keyboard, Modal, ScrollView, TextInput, View } from 'react-native';
import { phoneState } from './state';

// React Native's stand-ins for its views are inert. These parts of them answer as a phone's do.

/** `focused` is the label of the text box that has the keyboard. `scrolls` lists where to. */
export const display = phoneState(() => ({ focused: null, scrolls: [] }));

const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window, screen: window });

const opening = new Set();
let lastView = 0;

Object.assign(View.prototype, {
  // Nothing is laid out: a view that asks fills the display, and lies below those made before it.
  componentDidMount() {
    this.top = ++lastView;
    const layout = { x: 0, y: 0, width: window.width, height: window.height };
    const report = () => this.props.onLayout?.({ nativeEvent: { layout } });
    if (this.props.onLayout) this.timer = setTimeout(report);
  },
  componentWillUnmount() {
    clearTimeout(this.timer);
  },
  measureLayout(_within, onMeasured) {
    onMeasured(0, this.top, window.width, 1);
  },
});

Object.assign(Modal.prototype, {
  componentDidMount() {
    opening.add(this);
    display.focused = null;
    this.timer = setTimeout(() => {
      opening.delete(this);
      this.props.onShow?.();
    }, 200);
  },
  componentWillUnmount() {
    opening.delete(this);
    clearTimeout(this.timer);
  },
});

Object.assign(TextInput.prototype, {
  componentDidMount() {
    if (this.props.autoFocus) this.focus();
  },
  // A sheet that is still opening has no keyboard to give.
  focus() {
    if (opening.size === 0) display.focused = this.props['aria-label'];
  },
});

ScrollView.prototype.scrollTo = (place) => void display.scrolls.push(place);
Keyboard.dismiss = () => void (display.focused = null);
