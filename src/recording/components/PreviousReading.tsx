import {
  type CheckInstance,
  formatTemperature,
  getLocalDate,
  isSameUnit,
  listTemperatureReadings,
} from '@trivet/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import AppText from '../../components/AppText';
import { formatRecentTime } from '../../i18n/formatters';
import type { RootState } from '../../store/types';
import {
  selectRecordsByInstanceId,
  selectSiteInstances,
} from '../../sync/localDataSelectors';
import { useNow } from '../../sync/useNow';
import { colors, commonStyles } from '../../theme';

type Props = {
  instance: CheckInstance;
  timezone: string;
};

function selectLatestUnitReading(
  state: RootState,
  instance: CheckInstance,
  today: string,
) {
  const recordsByInstanceId = selectRecordsByInstanceId(state);
  return listTemperatureReadings(
    selectSiteInstances(state, instance.siteId, today)
      .filter(other => isSameUnit(other, instance))
      .flatMap(({ id }) => recordsByInstanceId[id] ?? []),
  ).at(-1);
}

const PreviousReading = ({ instance, timezone }: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const store = useStore<RootState>();
  const today = getLocalDate(now, timezone);
  // Not subscribed, so that saving this form does not search every record again.
  const reading = useMemo(
    () => selectLatestUnitReading(store.getState(), instance, today),
    [store, instance, today],
  );

  return reading ? (
    <AppText
      variant="detail"
      color={colors.secondaryText}
      style={commonStyles.centeredText}
    >
      {t('recording.lastReading', {
        temperature: formatTemperature(reading.valueC),
        time: formatRecentTime(reading.at, now, timezone),
      })}
    </AppText>
  ) : null;
};

export default PreviousReading;
