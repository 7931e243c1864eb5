import { getLocalDate, getRecorderName, type Site } from '@trivet/domain';
import { compileEmail } from '../mail/compileEmail';
import { EMAIL_COLORS, EMAIL_STYLES } from '../mail/layout';
import type { Email } from '../mail/mailer';
import {
  describeActions,
  describeCoolingReadings,
  describeFindings,
  describeRechecks,
  describeRecordLimits,
} from '../reports/describeRecord';
import { formatInstant } from '../reports/formatPeriod';
import type { ReportRecord } from '../reports/loadChecks';

type Field = { label: string; value: string };

const NEXT_STEP =
  'Open Alerts in the Trivet app to see the full record and acknowledge it.';
const FOOTNOTE = 'You get this email because you look after {{siteName}}.';

const renderEmail = compileEmail<{
  subject: string;
  heading: string;
  siteName: string;
  checks: { name: string; fields: Field[] }[];
}>({
  subject: '{{subject}}',
  html: `
<h1 style="${EMAIL_STYLES.heading}">{{heading}}</h1>
<p style="${EMAIL_STYLES.paragraph}">${NEXT_STEP}</p>
{{#each checks}}
<div style="${EMAIL_STYLES.panel}">
  <h2 style="margin:0 0 8px;font-size:18px">{{name}}</h2>
  <table cellpadding="0" cellspacing="0" style="width:100%;table-layout:fixed;font-size:14px;line-height:20px">
    {{#each fields}}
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
{{#each fields}}
  {{label}}: {{value}}
{{/each}}
{{/each}}

${FOOTNOTE}`,
});

function listRecordFields(record: ReportRecord, timezone: string): Field[] {
  const date = getLocalDate(record.deviceTime, timezone);
  const period = { from: date, to: date, timezone };
  const readings = describeCoolingReadings(record.coolingReadings, period);
  const valuesByLabel = {
    Found: describeFindings(record).join('; '),
    Limits: describeRecordLimits(record),
    Readings: readings.join('; '),
    'Dish or supplier': record.dishOrSupplier,
    'Action taken': describeActions(record).join('; ') || 'None recorded',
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
    fields: listRecordFields(record, site.timezone),
  }));
  const onlyCheck = checks.length === 1 ? checks[0] : undefined;
  const heading = onlyCheck
    ? `Failed check at ${site.name}`
    : `${checks.length} failed checks at ${site.name}`;
  const subject = onlyCheck ? `${heading}: ${onlyCheck.name}` : heading;
  return renderEmail(to, { subject, heading, siteName: site.name, checks });
}
