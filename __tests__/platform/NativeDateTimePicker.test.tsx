import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import NativeDateTimePicker from '../../src/platform/native/NativeDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => {
  const {View} = require('react-native');
  return props => props.isVisible && <View testID="picker" {...props} />;
});

function openPicker(props) {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker label="Start" onChange={onChange} {...props}>
      <Text>Field value</Text>
    </NativeDateTimePicker>,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  return {picker: screen.getByTestId('picker'), onChange};
}

test('opens at the selected date in the device time zone', () => {
  const {picker} = openPicker({mode: 'date', value: '2027-06-12'});

  expect(picker.props.date).toEqual(new Date(2027, 5, 12));
});

test('opens at the selected time', () => {
  const {picker} = openPicker({mode: 'time', value: '14:30'});

  expect(picker.props.date.toTimeString()).toMatch(/^14:30/);
});

test('opens an empty field at the minimum date', () => {
  const {picker} = openPicker({
    mode: 'date',
    value: '',
    minimumDate: '2027-06-12',
  });

  expect(picker.props.date).toEqual(new Date(2027, 5, 12));
});

test.each([
  ['date', '2027-06-13'],
  ['time', '23:05'],
])('reports a confirmed %s as %s', (mode, expectedValue) => {
  const {picker, onChange} = openPicker({mode, value: ''});

  fireEvent(picker, 'confirm', new Date(2027, 5, 13, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('closes without a change when cancelled', () => {
  const {picker, onChange} = openPicker({mode: 'date', value: '2027-06-12'});

  fireEvent(picker, 'cancel');

  expect(screen.queryByTestId('picker')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
