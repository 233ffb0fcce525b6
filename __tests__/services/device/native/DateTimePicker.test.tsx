import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../../../services/device/native/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();
const PROPS = {
  mode: 'date',
  label: 'Date',
  value: '2027-01-17',
  onConfirm,
  onCancel,
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('opens the system dialog at the value', () => {
    render(<DateTimePicker {...PROPS} />);

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      mode: 'date',
      value: new Date(2027, 0, 17, 12),
    });
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(<DateTimePicker {...PROPS} />);

    screen.rerender(<DateTimePicker {...PROPS} onConfirm={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms a time as HH:mm', () => {
    render(<DateTimePicker {...PROPS} mode="time" value="10:00" />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
      {},
      new Date(2001, 0, 15, 18, 30),
    );

    expect(onConfirm).toHaveBeenCalledWith('18:30');
  });

  test('cancels when the dialog is dismissed', () => {
    render(<DateTimePicker {...PROPS} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  function selectDate(date) {
    act(() => NativePicker.mock.lastCall[0].onValueChange({}, date));
  }

  test('Done confirms the selected date as yyyy-MM-dd', () => {
    render(<DateTimePicker {...PROPS} />);
    selectDate(new Date(2027, 1, 7, 12));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['2027-02-07']]);
  });

  test('Cancel discards the selected date', () => {
    render(<DateTimePicker {...PROPS} />);
    selectDate(new Date(2027, 1, 7, 12));

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
