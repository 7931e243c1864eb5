import moment from 'moment-timezone';

export interface DateTimePickerProps {
  isVisible: boolean;
  /** The part of `value` that the user edits. The other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  /** The IANA timezone in which `value` is shown and edited. */
  timezone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Receives an instant within the bounds. */
  onConfirm(value: Date): void;
  onCancel(): void;
}

type Bounds = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

export const PICKER_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function clampDate(date: Date, { minimumDate, maximumDate }: Bounds) {
  const raisedDate = minimumDate && date < minimumDate ? minimumDate : date;
  return maximumDate && raisedDate > maximumDate ? maximumDate : raisedDate;
}

/** Replaces the edited part of `value` with `selection`, in `PICKER_FORMATS[mode]`. */
export function applySelection(
  selection: string,
  props: DateTimePickerProps,
): Date {
  const localValue = moment.tz(props.value, props.timezone);
  const parts = {
    date: localValue.format(PICKER_FORMATS.date),
    time: localValue.format(PICKER_FORMATS.time),
  };
  // Parsing an unchanged value would move it when its hour repeats in autumn.
  if (parts[props.mode] === selection) {
    return clampDate(props.value, props);
  }
  parts[props.mode] = selection;
  const selectedValue = moment.tz(
    `${parts.date}T${parts.time}`,
    props.timezone,
  );
  return clampDate(selectedValue.toDate(), props);
}
