import { getLocalDate, getLocalTime, toInstant } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useModalTracking } from '../sheets/openModals';

// A calendar date or a time of day is not an instant, so the picker edits it in a zone with no clock changes.
const TIMEZONE = 'UTC';
const REFERENCE_DATE = '2000-01-01';
const REFERENCE_TIME = '12:00';

/** Values are YYYY-MM-DD in `date` mode and HH:mm in `time` mode. */
export type LocalValueProps = {
  mode: 'date' | 'time';
  value: string;
  minimum?: string;
  maximum?: string;
  onChange: (value: string) => void;
};

type Props = LocalValueProps & {
  title: string;
  onClose: () => void;
};

/** The system's date or time picker, open for as long as it is mounted. */
const LocalValuePicker = ({
  mode,
  title,
  value,
  minimum,
  maximum,
  onChange,
  onClose,
}: Props) => {
  useModalTracking();
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();

  const toDate = (localValue: string) =>
    new Date(
      mode === 'date'
        ? toInstant(localValue, REFERENCE_TIME, TIMEZONE)
        : toInstant(REFERENCE_DATE, localValue, TIMEZONE),
    );

  const confirmSelection = (date: Date) => {
    onClose();
    onChange(
      mode === 'date'
        ? getLocalDate(date, TIMEZONE)
        : getLocalTime(date, TIMEZONE),
    );
  };

  return (
    <DateTimePicker
      isVisible
      mode={mode}
      title={title}
      timezone={TIMEZONE}
      value={toDate(value)}
      minimumDate={minimum ? toDate(minimum) : undefined}
      maximumDate={maximum ? toDate(maximum) : undefined}
      confirmLabel={t('common.confirm')}
      cancelLabel={t('common.cancel')}
      onConfirm={confirmSelection}
      onCancel={onClose}
    />
  );
};

export default LocalValuePicker;
