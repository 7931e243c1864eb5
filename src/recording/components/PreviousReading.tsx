import { createSelector } from '@reduxjs/toolkit';
import {
  type CheckInstance,
  compareInstants,
  formatTemperature,
  getLocalDate,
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

const selectLatestUnitRecord = createSelector(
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
  (instances, recordsByInstanceId, { templateId, unitLabel, location }) =>
    instances
      .filter(
        other =>
          other.templateId === templateId &&
          other.unitLabel === unitLabel &&
          other.location === location,
      )
      .flatMap(({ id }) => recordsByInstanceId[id] ?? [])
      .filter(record => record.valueC !== null && record.voidedAt === null)
      .sort((first, second) =>
        compareInstants(first.deviceTime, second.deviceTime),
      )
      .at(-1),
);

const PreviousReading = ({ instance, timezone }: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const record = useAppSelector(state =>
    selectLatestUnitRecord(
      state,
      instance.siteId,
      getLocalDate(now, timezone),
      instance,
    ),
  );

  return record && record.valueC !== null ? (
    <AppText
      variant="detail"
      color={colors.secondaryText}
      style={commonStyles.centeredText}
    >
      {t('recording.lastReading', {
        temperature: formatTemperature(record.valueC),
        time: formatRecentTime(record.deviceTime, now, timezone),
      })}
    </AppText>
  ) : null;
};

export default PreviousReading;
