import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker.jsx';

function openPicker(mode, value) {
  const onChange = jest.fn();
  render(
    <DateTimePicker
      mode={mode}
      value={value}
      onChange={onChange}
      label="Start"
      placeholder="Choose"
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

const spinTo = moment =>
  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, new Date(moment));

afterEach(() => jest.restoreAllMocks());

test('a date is shown in words', () => {
  openPicker('date', '2027-05-02');

  expect(screen.getByText('Sun 2 May 2027')).toBeOnTheScreen();
});

test('on iOS, Done gives the chosen date', () => {
  const onChange = openPicker('date', '');

  spinTo('2027-05-02T00:00Z');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2027-05-02']]);
});

test('on iOS, closing the sheet changes nothing', () => {
  const onChange = openPicker('time', '07:00');

  spinTo('2027-05-02T09:00Z');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});

test("on Android, the system's dialog gives the chosen time", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = openPicker('time', '07:00');
  const [{ value, onValueChange }] = open.mock.calls[0];

  act(() => onValueChange({}, new Date(value.getTime() + 30 * 60_000)));

  expect(onChange.mock.calls).toEqual([['07:30']]);
});
