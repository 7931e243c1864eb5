import {
  formatTemperature,
  getLimitBreach,
  type Readings,
  type TemperatureLimits,
} from '@trivet/domain';
import { t } from 'i18next';
import { describeLimits } from '../i18n/formatters';

export type FailSummary = { title: string; message: string };

export function describeFailedReadings(
  { valueC, itemResults }: Readings,
  limits: TemperatureLimits | null,
): FailSummary {
  const breach = valueC !== null && limits && getLimitBreach(valueC, limits);
  if (breach) {
    return {
      title: t(`correctiveAction.breach.${breach.direction}`, {
        temperature: formatTemperature(valueC),
      }),
      message: t('correctiveAction.shouldBe', {
        limits: describeLimits(limits),
      }),
    };
  }
  const failedItems = itemResults
    .filter(({ result }) => result === 'fail')
    .map(({ item }) => item);
  return {
    title: t('correctiveAction.failedItems', { count: failedItems.length }),
    message: failedItems.join('\n'),
  };
}
