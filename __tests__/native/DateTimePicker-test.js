import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import AndroidPickerDialog from '../../src/native/AndroidPickerDialog.js';
import IosPickerSheet from '../../src/native/IosPickerSheet.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-12T15:00Z');
const NEXT_DAY = new Date('2027-01-13T15:00Z');
const NEXT_EVENING = new Date('2027-01-13T23:30Z');

const props = {
  title: 'Starts',
  value: INITIAL_DATE.getTime(),
  timeZone: 'America/New_York',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const selectDate = date =>
    act(() => getDialog().onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));

  test.each(['date', 'time'])('opens the %s dialog in the given time zone', mode => {
    render(<AndroidPickerDialog {...props} mode={mode} />);

    expect(getDialog()).toMatchObject({ mode, value: INITIAL_DATE, timeZoneName: props.timeZone });
  });

  test('opens the time dialog on the selected date in datetime mode', () => {
    render(<AndroidPickerDialog {...props} mode="datetime" />);

    selectDate(NEXT_DAY);

    expect(getDialog()).toMatchObject({ mode: 'time', value: NEXT_DAY });
  });

  test('confirms a datetime once, after both dialogs', () => {
    render(<AndroidPickerDialog {...props} mode="datetime" />);

    selectDate(NEXT_DAY);
    selectDate(NEXT_EVENING);

    expect(props.onConfirm.mock.calls).toEqual([[NEXT_EVENING.getTime()]]);
  });

  test.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
    render(<AndroidPickerDialog {...props} mode="date" />);

    getDialog()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when the parent passes new callbacks', () => {
    render(<AndroidPickerDialog {...props} mode="date" />);

    screen.rerender(<AndroidPickerDialog {...props} mode="date" onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount without calling onCancel', () => {
    render(<AndroidPickerDialog {...props} mode="date" />);

    screen.unmount();
    getDialog().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const getPicker = () => screen.UNSAFE_getByType('NativePicker');

  beforeEach(() => {
    render(<IosPickerSheet {...props} mode="datetime" />);
  });

  test('shows the value in the given time zone', () => {
    expect(getPicker().props).toMatchObject({ value: INITIAL_DATE, timeZoneName: props.timeZone });
  });

  test('confirms only the last selection, on Done', () => {
    fireEvent(getPicker(), 'valueChange', {}, NEXT_DAY);
    fireEvent(getPicker(), 'valueChange', {}, NEXT_EVENING);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[NEXT_EVENING.getTime()]]);
  });

  test('discards the selection on Cancel', () => {
    fireEvent(getPicker(), 'valueChange', {}, NEXT_DAY);
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
