import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MomentInput } from './MomentInput';
import { Select } from './Select';

jest.useFakeTimers();
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: () => null }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();
const tap = (name) => fireEvent.press(screen.getByRole('button', { name }));
const sites = [
  { value: 'k', label: 'Kobala' },
  { value: 'l', label: 'Lijak' },
];

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('the wheel chooses on Done, and not while it turns', () => {
    render(<Select label="Site" options={sites} value="k" onChange={onChange} />);
    tap('Site');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'l');
    expect(onChange).not.toHaveBeenCalled();
    tap('Done');
    expect(onChange).toHaveBeenCalledWith('l');
  });

  test('a date is echoed in words, and a day picked just before midnight is that day', () => {
    render(<MomentInput mode="date" label="Expires on" value="2028-03-14" onChange={onChange} />);
    expect(screen.getByLabelText('Expires on')).toHaveAccessibilityValue({ text: '14 March 2028' });
    tap('Expires on');
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props.value).toEqual(new Date(2028, 2, 14, 12));
    fireEvent(picker, 'valueChange', {}, new Date(2029, 2, 31, 23, 59));
    tap('Done');
    expect(onChange).toHaveBeenCalledWith('2029-03-31');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('an unset picker does not pass its first option off as chosen', () => {
    render(<Select label="Site" options={sites} value="" onChange={onChange} />);
    const items = screen.UNSAFE_getByType(Picker).props.children;
    expect(items.map((item) => item.props.label)).toEqual(['Choose', 'Kobala', 'Lijak']);
  });

  test("a time opens the system's 24-hour dialog", () => {
    render(<MomentInput mode="time" label="Time" value="02:30" onChange={onChange} />);
    tap('Time');
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog).toMatchObject({
      mode: 'time',
      is24Hour: true,
      value: new Date(2025, 0, 15, 2, 30),
    });
    act(() => dialog.onValueChange({}, new Date(2025, 0, 15, 14, 5)));
    expect(onChange).toHaveBeenCalledWith('14:05');
  });
});
