import {
  type EmailPeriod,
  getLocalTime,
  getRecorderName,
  type ReportSubscription,
  sumTotals,
  type Totals,
} from '@trivet/domain';
import type { Email } from '../mail/mailer';
import {
  describeActions,
  describeFindings,
  describeRechecks,
  describeRecordLimits,
  describeResult,
  formatCount,
} from '../reports/describeRecord';
import {
  describeNewerLimitFails,
  listHeadlineFigures,
} from '../reports/describeTotals';
import {
  formatInstant,
  formatLongRange,
  formatShortRange,
} from '../reports/formatPeriod';
import type { ReportCheck, ReportRecord } from '../reports/loadChecks';
import type { ReportPeriod } from '../reports/loadReport';
import type { Settings } from '../settings';
import type { SiteSummary } from './loadSiteSummaries';
import { type FailView, renderReportEmail, type SiteView } from './reportEmail';
import { getUnsubscribeUrl } from './unsubscribe';

/** Fails are never truncated. */
const MAX_PAST_DUE_LINES = 10;

const SILENT_DEVICE_WARNING =
  'This kitchen is not syncing. Checks shown as missed may be waiting on its tablet.';

function describeTotals(totals: Totals): string[] {
  return [
    ...(totals.completionPercent === null
      ? []
      : [`${totals.completionPercent}% on time`]),
    `${totals.completedCount} completed`,
    `${totals.missedCount} missed`,
    `${totals.overdueCount} overdue`,
    formatCount(totals.failedCount, 'fail'),
  ];
}

function buildFailView(record: ReportRecord, period: ReportPeriod): FailView {
  const limits = describeRecordLimits(record);
  const actions = describeActions(record).map(line => `Action: ${line}`);
  return {
    title: `${record.checkName} · ${describeFindings(record).join('; ')}`,
    details: [
      describeResult(record),
      record.dishOrSupplier,
      formatInstant(record.deviceTime, period),
      getRecorderName(record),
      limits && `should be ${limits}`,
    ]
      .filter(Boolean)
      .join(' · '),
    followUps: [
      ...(actions.length > 0 ? actions : ['No action recorded']),
      ...describeRechecks(record, period).map(line => `Re-check: ${line}`),
    ],
  };
}

function describePastDueChecks(
  checks: ReportCheck[],
  period: ReportPeriod,
): string[] {
  const impliedDate = period.from === period.to ? period.to : undefined;
  const lines = checks
    .slice(0, MAX_PAST_DUE_LINES)
    .map(({ name, instance, category }) => {
      const kind = instance.recheckOfRecordId === null ? '' : ' re-check';
      const status = category === 'late' ? 'recorded late' : category;
      return `${name}${kind}, ${formatInstant(instance.dueAt, period, impliedDate)}: ${status}`;
    });
  const remainingCount = checks.length - lines.length;
  return remainingCount > 0
    ? [...lines, `and ${remainingCount} more, listed in History in the app`]
    : lines;
}

function buildSiteView(
  {
    site,
    totals,
    fails,
    earlierFails,
    pastDueChecks,
    isDeviceSilent,
  }: SiteSummary,
  period: ReportPeriod,
): SiteView {
  const failsByTitle = {
    'Fails and what was done': fails,
    'Earlier fails that arrived since the last email': earlierFails,
  };
  const hasChecks = Object.values(totals).some(Boolean);
  return {
    name: site.name,
    totals: hasChecks ? describeTotals(totals) : ['No checks were due'],
    warnings: [
      isDeviceSilent ? SILENT_DEVICE_WARNING : null,
      describeNewerLimitFails(fails),
    ].filter(warning => warning !== null),
    failGroups: Object.entries(failsByTitle)
      .filter(([, records]) => records.length > 0)
      .map(([title, records]) => ({
        title,
        fails: records.map(record => buildFailView(record, period)),
      })),
    pastDueLines: describePastDueChecks(pastDueChecks, period),
  };
}

export function buildReportEmail(
  settings: Settings,
  subscription: ReportSubscription,
  period: EmailPeriod & ReportPeriod,
  summaries: SiteSummary[],
): Email {
  const isDaily = subscription.frequency === 'daily';
  const onlySite = summaries.length === 1 ? summaries[0]?.site : undefined;
  const totals = sumTotals(summaries.map(summary => summary.totals));
  const cutoffText = isDaily
    ? `, up to ${getLocalTime(period.dueAt, period.timezone)}`
    : '';
  const unsubscribeUrl = getUnsubscribeUrl(settings, subscription);

  const email = renderReportEmail(subscription.email, {
    title: isDaily ? 'Daily report' : 'Weekly report',
    scope: onlySite?.name ?? formatCount(summaries.length, 'kitchen'),
    shortPeriod: formatShortRange(period),
    longPeriod: formatLongRange(period) + cutoffText,
    summary: describeTotals(totals).join(', '),
    figures: listHeadlineFigures(totals),
    sites: summaries.map(summary => buildSiteView(summary, period)),
    unsubscribeUrl,
  });
  return {
    ...email,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
