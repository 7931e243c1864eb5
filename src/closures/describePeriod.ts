import { type ClosurePeriod, countClosureDays } from '@trivet/domain';
import { t } from 'i18next';
import { describeDateRange } from '../components/dateRange/dateRangeChoice';
import { joinDetails } from '../i18n/formatters';

/** Returns "15 Feb to 19 Feb · 5 days". */
export function describePeriod(period: ClosurePeriod, today: string): string {
  return joinDetails(
    describeDateRange({ from: period.startDate, to: period.endDate }, today),
    t('closures.dayCount', { count: countClosureDays(period) }),
  );
}
