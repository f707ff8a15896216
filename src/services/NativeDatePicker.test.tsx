import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickedDate = new Date('2027-02-06T08:00');

function closePicker(eventType) {
  const onChange = jest.fn();
  renderWithProviders(
    <NativeDatePicker mode="datetime" label="Arrives" value={new Date('2027-01-10T09:30')} onChange={onChange} />,
  );
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Arrives'), 'change', { type: eventType }, pickedDate);
  } else {
    fireEvent.press(screen.getByRole('button', { name: 'Arrives, 9:30' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onChange({ type: eventType }, pickedDate);
  }
  return onChange;
}

it('reports a confirmed date', () => {
  expect(closePicker('set')).toHaveBeenCalledWith(pickedDate);
});

it('ignores the date that comes with a dismissal', () => {
  expect(closePicker('dismissed')).not.toHaveBeenCalled();
});
