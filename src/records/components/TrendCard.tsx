import {
  evaluateTemperature,
  formatDate,
  getLocalDate,
  getTrailingRange,
  isAfter,
  isSameUnit,
  listTemperatureReadings,
  type TemperatureLimits,
} from '@trivet/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getBadge } from '../../checks/checkBadges';
import Card from '../../components/Card';
import { useHistory } from '../../history/useHistory';
import type { LinkedRecord } from '../recordSelectors';
import TemperatureChart from './TemperatureChart';

const TREND_DAY_COUNT = 7;

type Props = {
  record: LinkedRecord;
  limits: TemperatureLimits;
  timezone: string;
  now: string;
};

/** The unit's readings in the week up to `record`. Fewer than two show nothing. */
const TrendCard = ({ record, limits, timezone, now }: Props) => {
  const { t } = useTranslation();
  const { siteId, templateId, localDate } = record.instance;
  const filter = useMemo(
    () => ({
      siteId,
      templateId: templateId ?? undefined,
      ...getTrailingRange(localDate, TREND_DAY_COUNT),
    }),
    [siteId, templateId, localDate],
  );
  const items = useHistory(filter, now).result?.items ?? [];
  const readings = listTemperatureReadings(
    items
      .filter(item => isSameUnit(item, record.instance))
      .flatMap(item => item.records),
  ).filter(({ at }) => !isAfter(at, record.deviceTime));

  return readings.length > 1 ? (
    <Card title={t('records.trend')}>
      <TemperatureChart
        label={t('records.trend')}
        points={readings.map(reading => ({
          ...reading,
          // Earlier readings keep the outcome of their own version's limits.
          tone:
            reading.at === record.deviceTime
              ? evaluateTemperature(reading.valueC, limits)
              : getBadge(reading.outcome).tone,
        }))}
        limitsC={[limits.minC, limits.maxC].filter(limitC => limitC !== null)}
        formatTime={at => formatDate(getLocalDate(at, timezone), 'weekday')}
      />
    </Card>
  ) : null;
};

export default TrendCard;
