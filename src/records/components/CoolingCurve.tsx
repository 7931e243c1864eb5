import {
  type CoolingReading,
  getCoolingLimits,
  getLocalTime,
  listCoolingStages,
  type TemplateVersion,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { describeCoolingFailure } from '../../checks/describeCoolingFailure';
import FailBanner from '../../recording/components/FailBanner';
import TemperatureChart from './TemperatureChart';

type Props = {
  readings: CoolingReading[];
  template: TemplateVersion;
  timezone: string;
};

/** The readings against each stage's limit, and which limit a fail did not meet. */
const CoolingCurve = ({ readings, template, timezone }: Props) => {
  const { t } = useTranslation();
  const limits = getCoolingLimits(template);
  const failSummary = describeCoolingFailure(readings, limits);

  return (
    <>
      {failSummary && <FailBanner {...failSummary} />}
      {readings.length > 1 && (
        <TemperatureChart
          label={t('records.coolingCurve')}
          points={readings.map(reading => ({ ...reading, tone: 'info' }))}
          limitsC={listCoolingStages(limits).map(({ limitC }) => limitC)}
          formatTime={at => getLocalTime(at, timezone)}
        />
      )}
    </>
  );
};

export default CoolingCurve;
