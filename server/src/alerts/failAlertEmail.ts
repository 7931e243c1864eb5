import { getLocalDate, getRecorderName, type Site } from '@trivet/domain';
import { compileEmail } from '../mail/compileEmail';
import { EMAIL_COLORS, EMAIL_STYLES } from '../mail/layout';
import type { Email } from '../mail/mailer';
import {
  describeCoolingReadings,
  describeFindings,
  describeRechecks,
  describeRecordLimits,
} from '../reports/describeRecord';
import { formatInstant } from '../reports/formatPeriod';
import type { ReportRecord } from '../reports/loadChecks';

type Fact = { label: string; value: string };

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

function listRecordFacts(record: ReportRecord, timezone: string): Fact[] {
  const date = getLocalDate(record.deviceTime, timezone);
  const period = { from: date, to: date, timezone };
  const actions = record.correctiveActions.map(
    ({ action, responsible }) => `${action} (${responsible})`,
  );
  const valuesByLabel = {
    Found: describeFindings(record).join('; '),
    Limits: describeRecordLimits(record),
    Readings: describeCoolingReadings(record.coolingReadings, period).join(
      '; ',
    ),
    'Dish or supplier': record.dishOrSupplier,
    'Action taken': actions.join('; ') || 'None recorded',
    'Re-check': describeRechecks(record, period).join('; '),
    Note: record.note,
    'Recorded by': getRecorderName(record),
    When: formatInstant(record.deviceTime, period),
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? { label, value } : [],
  );
}

export function renderFailAlertEmail(
  to: string,
  site: Site,
  failedRecords: ReportRecord[],
): Email {
  const checks = failedRecords.map(record => ({
    name: record.checkName,
    facts: listRecordFacts(record, site.timezone),
  }));
  const onlyCheck = checks.length === 1 ? checks[0] : undefined;
  const heading = onlyCheck
    ? `Failed check at ${site.name}`
    : `${checks.length} failed checks at ${site.name}`;
  const subject = onlyCheck ? `${heading}: ${onlyCheck.name}` : heading;
  return renderEmail(to, { subject, heading, siteName: site.name, checks });
}
