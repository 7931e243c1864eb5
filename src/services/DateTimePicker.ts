import { getLocalDate, getLocalTime, toInstant } from '@trivet/domain';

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

export function clampDate(date: Date, { minimumDate, maximumDate }: Bounds) {
  const raisedDate = minimumDate && date < minimumDate ? minimumDate : date;
  return maximumDate && raisedDate > maximumDate ? maximumDate : raisedDate;
}

/** Returns the part of `date` that the picker edits: YYYY-MM-DD or HH:mm. */
export function formatSelection(
  date: Date,
  { mode, timezone }: DateTimePickerProps,
): string {
  return mode === 'date'
    ? getLocalDate(date, timezone)
    : getLocalTime(date, timezone);
}

/** Returns `props.value` with its edited part replaced by `selection`. */
export function applySelection(
  selection: string,
  props: DateTimePickerProps,
): Date {
  const { mode, value, timezone } = props;
  // Parsing an unchanged value would move it when its hour repeats in autumn.
  if (selection === formatSelection(value, props)) {
    return clampDate(value, props);
  }
  const instant =
    mode === 'date'
      ? toInstant(selection, getLocalTime(value, timezone), timezone)
      : toInstant(getLocalDate(value, timezone), selection, timezone);
  return clampDate(new Date(instant), props);
}
