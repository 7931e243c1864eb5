import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import NativeDateTimePicker from './NativeDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const value = new Date('2027-06-01T09:00Z');
const laterValue = new Date('2027-06-01T09:01Z');

const Picker = props => (
  <NativeDateTimePicker
    isVisible
    mode="time"
    value={value}
    timezone="Europe/London"
    {...props}
  />
);

function getModalProps() {
  return (DateTimePickerModal as jest.Mock).mock.lastCall[0];
}

it("uses the site's timezone", () => {
  render(<Picker />);

  expect(getModalProps().timeZoneName).toBe('Europe/London');
});

it('keeps the date constant while open', () => {
  const { rerender } = render(<Picker />);

  rerender(<Picker value={laterValue} />);

  expect(getModalProps().date).toEqual(value);
});

it('opens at the current value', () => {
  const { rerender } = render(<Picker isVisible={false} />);

  rerender(<Picker value={laterValue} />);

  expect(getModalProps().date).toEqual(laterValue);
});

it('calls the latest onConfirm from the callback that Android retained', () => {
  const { rerender } = render(<Picker onConfirm={jest.fn()} />);
  const retainedProps = getModalProps();
  const onConfirm = jest.fn();
  rerender(<Picker onConfirm={onConfirm} />);

  retainedProps.onConfirm(laterValue);

  expect(onConfirm).toHaveBeenCalledWith(laterValue);
});

it("clamps a time past maximumDate, which Android's dialog allows", () => {
  const onConfirm = jest.fn();
  render(<Picker maximumDate={value} onConfirm={onConfirm} />);

  getModalProps().onConfirm(laterValue);

  expect(onConfirm).toHaveBeenCalledWith(value);
});

it('lowers a minimumDate that is after maximumDate', () => {
  render(<Picker minimumDate={laterValue} maximumDate={value} />);

  expect(getModalProps().minimumDate).toEqual(value);
});
