import { getLocalTime, isBackdated } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import LocalValuePicker from '../../components/form/LocalValuePicker';
import { joinDetails } from '../../i18n/formatters';
import { useAppDispatch } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';
import { useNow } from '../../sync/useNow';
import { formatBatchTime, resolveReadingTime } from '../coolingTimes';

type Props = {
  /** Null while the reading takes the time of saving. */
  pickedTime: string | null;
  previousReadingAt: string | undefined;
  timezone: string;
  onChange: (pickedTime: string) => void;
};

const ReadingTimeChip = ({
  pickedTime,
  previousReadingAt,
  timezone,
  onChange,
}: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  // Fixed on opening, because a change of value resets Android's picker.
  const [pickerValue, setPickerValue] = useState<string | null>(null);

  const pickTime = (localTime: string) =>
    onChange(
      resolveReadingTime(
        localTime,
        dispatch(getAppTime()),
        timezone,
        previousReadingAt,
      ),
    );

  const label = pickedTime
    ? joinDetails(
        t('cooling.reading.takenAt', {
          time: formatBatchTime(pickedTime, now, timezone),
        }),
        isBackdated({ at: pickedTime, enteredAt: now }) &&
          t('cooling.reading.backdated'),
      )
    : t('cooling.reading.takenNow', { time: getLocalTime(now, timezone) });

  return (
    <>
      <Chip
        icon="time-outline"
        trailingIcon="chevron-down"
        label={label}
        onPress={() =>
          setPickerValue(getLocalTime(pickedTime ?? now, timezone))
        }
      />
      {pickerValue !== null && (
        <LocalValuePicker
          mode="time"
          title={t('cooling.reading.timeTitle')}
          value={pickerValue}
          onChange={pickTime}
          onClose={() => setPickerValue(null)}
        />
      )}
    </>
  );
};

export default ReadingTimeChip;
