import {
  type CheckRecord,
  formatDate,
  formatTemperature,
  getLocalDate,
  getLocalTime,
  getRecorderName,
  type Site,
} from '@trivet/domain';
import { compileEmail } from '../mail/compileEmail';
import { EMAIL_COLORS, EMAIL_STYLES } from '../mail/layout';
import type { Email } from '../mail/mailer';
import { describeLimits } from '../reports/describeRecord';
import type { NamedAlert } from './alertDetails';

/** A fact whose value is empty is left out. */
type Fact = { label: string; value: string | null | undefined | false };

const NEXT_STEP =
  'Open Alerts in the Trivet app to see the full record and acknowledge it.';
const FOOTNOTE = 'You get this email because you look after {{siteName}}.';

const renderEmail = compileEmail<{
  subject: string;
  heading: string;
  siteName: string;
  checks: { name: string; facts: Fact[] }[];
}>({
  subject: '{{subject}}',
  html: `
<h1 style="${EMAIL_STYLES.heading}">{{heading}}</h1>
<p style="${EMAIL_STYLES.paragraph}">${NEXT_STEP}</p>
{{#each checks}}
<div style="${EMAIL_STYLES.panel}">
  <h2 style="margin:0 0 8px;font-size:18px">{{name}}</h2>
  <table cellpadding="0" cellspacing="0" style="width:100%;table-layout:fixed;font-size:14px;line-height:20px">
    {{#each facts}}
    <tr valign="top">
      <th scope="row" align="left" style="width:104px;padding:3px 0;font-weight:400;color:${EMAIL_COLORS.secondaryText}">{{label}}</th>
      <td style="padding:3px 0;font-weight:600">{{value}}</td>
    </tr>
    {{/each}}
  </table>
</div>
{{/each}}
<p style="${EMAIL_STYLES.footnote}">${FOOTNOTE}</p>`,
  text: `
{{heading}}

${NEXT_STEP}
{{#each checks}}

{{name}}
{{#each facts}}
  {{label}}: {{value}}
{{/each}}
{{/each}}

${FOOTNOTE}`,
});

function listRecordFacts(
  record: CheckRecord,
  { template, site: { timezone } }: NamedAlert,
): Fact[] {
  const { valueC, deviceTime } = record;
  const date = formatDate(getLocalDate(deviceTime, timezone), 'long');
  return [
    { label: 'Reading', value: valueC !== null && formatTemperature(valueC) },
    { label: 'Limits', value: describeLimits(template) },
    {
      label: 'Old limits',
      value:
        record.flags.includes('limits_changed') &&
        'Newer limits applied than the ones this device showed.',
    },
    ...record.coolingReadings.map(reading => ({
      label: `At ${getLocalTime(reading.at, timezone)}`,
      value: formatTemperature(reading.valueC),
    })),
    ...record.itemResults.map(({ item, result }) => ({
      label: 'Failed',
      value: result === 'fail' && item,
    })),
    { label: 'Dish or supplier', value: record.dishOrSupplier },
    ...record.correctiveActions.flatMap(
      ({ action, responsible, recheckValueC, recheckDueAt }) => [
        { label: 'Action taken', value: `${action} (${responsible})` },
        {
          label: 'Re-check',
          value: recheckValueC !== null && formatTemperature(recheckValueC),
        },
        {
          label: 'Re-check due',
          value: recheckDueAt && getLocalTime(recheckDueAt, timezone),
        },
      ],
    ),
    { label: 'Note', value: record.note },
    { label: 'Recorded by', value: getRecorderName(record) },
    { label: 'When', value: `${date}, ${getLocalTime(deviceTime, timezone)}` },
  ];
}

/** `alerts` are fail alerts of `site`. */
export function renderFailAlertEmail(
  to: string,
  site: Site,
  alerts: NamedAlert[],
): Email {
  const checks = alerts.map(alert => ({
    name: alert.checkName,
    facts: alert.record
      ? listRecordFacts(alert.record, alert).filter(({ value }) => value)
      : [],
  }));
  const onlyCheck = checks.length === 1 ? checks[0] : undefined;
  const heading = onlyCheck
    ? `Failed check at ${site.name}`
    : `${checks.length} failed checks at ${site.name}`;
  const subject = onlyCheck ? `${heading}: ${onlyCheck.name}` : heading;
  return renderEmail(to, { subject, heading, siteName: site.name, checks });
}
