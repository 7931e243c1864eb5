import { createSelector } from '@reduxjs/toolkit';
import {
  type CheckInstance,
  formatTemperature,
  getLocalDate,
  isSameUnit,
  listTemperatureReadings,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { formatRecentTime } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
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

const selectLatestUnitReading = createSelector(
  [
    selectSiteInstances,
    selectRecordsByInstanceId,
    (
      _state: RootState,
      _siteId: string,
      _today: string,
      instance: CheckInstance,
    ) => instance,
  ],
  (instances, recordsByInstanceId, instance) =>
    listTemperatureReadings(
      instances
        .filter(other => isSameUnit(other, instance))
        .flatMap(({ id }) => recordsByInstanceId[id] ?? []),
    ).at(-1),
);

const PreviousReading = ({ instance, timezone }: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const reading = useAppSelector(state =>
    selectLatestUnitReading(
      state,
      instance.siteId,
      getLocalDate(now, timezone),
      instance,
    ),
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
