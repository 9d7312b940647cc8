import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDatePicker } from './deviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-03-01T09:00');
const PICKED_DAY = new Date('2027-03-05T09:00');
const PICKED_TIME = new Date('2027-03-05T14:30');

beforeEach(() => jest.resetAllMocks());

if (Platform.OS === 'android') {
  const openMock = jest.mocked(DateTimePickerAndroid.open);

  /** A null answer dismisses its dialog. */
  const answerDialogs = (...answers: (Date | null)[]) => {
    for (const answer of answers) {
      openMock.mockImplementationOnce(({ onValueChange, onDismiss }) =>
        answer ? onValueChange({}, answer) : onDismiss(),
      );
    }
  };

  it('opens the time dialog on the picked day, and returns its answer', async () => {
    answerDialogs(PICKED_DAY, PICKED_TIME);

    expect(await deviceDatePicker.openDialog({ value: INITIAL_DATE, mode: 'datetime' })).toBe(PICKED_TIME);
    expect(openMock.mock.calls).toMatchObject([
      [{ mode: 'date', value: INITIAL_DATE }],
      [{ mode: 'time', value: PICKED_DAY }],
    ]);
  });

  it('returns the day without a time dialog in date mode', async () => {
    answerDialogs(PICKED_DAY, PICKED_TIME);

    expect(await deviceDatePicker.openDialog({ value: INITIAL_DATE, mode: 'date' })).toBe(PICKED_DAY);
  });

  it.each([
    ['date', [null, PICKED_TIME]],
    ['time', [PICKED_DAY, null]],
  ])('returns null when the %s dialog is dismissed', async (_mode, answers) => {
    answerDialogs(...answers);

    expect(await deviceDatePicker.openDialog({ value: INITIAL_DATE, mode: 'datetime' })).toBeNull();
  });
} else {
  const renderPicker = async (onChange = jest.fn()) => {
    await render(<deviceDatePicker.Picker value={INITIAL_DATE} mode="datetime" onChange={onChange} />);
    return jest.mocked(DateTimePicker).mock.lastCall[0];
  };

  it('shows one inline picker for the date and the time', async () => {
    expect(await renderPicker()).toMatchObject({ value: INITIAL_DATE, mode: 'datetime', display: 'inline' });
  });

  it('reports the picked value', async () => {
    const onChange = jest.fn();
    const { onValueChange } = await renderPicker(onChange);

    onValueChange({}, PICKED_TIME);

    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
}
