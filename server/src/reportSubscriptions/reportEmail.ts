import { compileEmail } from '../mail/compileEmail';
import { EMAIL_STYLES } from '../mail/layout';
import { REPORT_COLORS } from '../reports/colors';
import type { HeadlineFigure } from '../reports/describeTotals';

export type FailView = { title: string; details: string; followUps: string[] };

export type SiteView = {
  name: string;
  totals: string[];
  warnings: string[];
  failGroups: { title: string; fails: FailView[] }[];
  pastDueLines: string[];
};

type ReportView = {
  title: string;
  scope: string;
  shortPeriod: string;
  longPeriod: string;
  summary: string;
  figures: HeadlineFigure[];
  sites: SiteView[];
  unsubscribeUrl: string;
};

const { secondaryText, border, panel, fail, failTint, primary } = REPORT_COLORS;
const SMALL_TEXT = 'font-size:14px;line-height:20px';
const STYLES = {
  figures: `width:100%;margin:16px 0 0;border-radius:12px;background:${panel}`,
  figureValue: 'font-size:20px;font-weight:700',
  figureLabel: `font-size:11px;line-height:16px;color:${secondaryText}`,
  section: `margin:20px 0 0;padding:16px 0 0;border-top:1px solid ${border}`,
  siteName: 'margin:0;font-size:18px;font-weight:700',
  groupTitle: `margin:16px 0 6px;${SMALL_TEXT};font-weight:700`,
  fail: `margin:0 0 8px;padding:12px;border-radius:12px;background:${failTint};${SMALL_TEXT}`,
  warning: `margin:8px 0 0;${SMALL_TEXT};font-weight:600;color:${fail}`,
};
const REASON =
  'You get this email because a manager added you as a recipient in Trivet.';

export const renderReportEmail = compileEmail<ReportView>({
  subject: '{{title}} for {{scope}}, {{shortPeriod}}: {{summary}}',
  html: `
<h1 style="${EMAIL_STYLES.heading};margin-bottom:4px">{{title}}</h1>
<p style="${EMAIL_STYLES.footnote}">{{scope}}<br>{{longPeriod}}</p>
<table role="presentation" cellpadding="0" cellspacing="0" style="${STYLES.figures}">
  <tr>
    {{#each figures}}
    <td align="center" style="padding:12px 2px">
      <div style="${STYLES.figureValue};color:{{color}}">{{value}}</div>
      <div style="${STYLES.figureLabel}">{{label}}</div>
    </td>
    {{/each}}
  </tr>
</table>
{{#each sites}}
<div style="${STYLES.section}">
  <h2 style="${STYLES.siteName}">{{name}}</h2>
  <p style="${EMAIL_STYLES.footnote}">{{#each totals}}<span style="white-space:nowrap">{{this}}{{#unless @last}},{{/unless}}</span> {{/each}}</p>
  {{#each warnings}}<p style="${STYLES.warning}">{{this}}</p>{{/each}}
  {{#each failGroups}}
  <h3 style="${STYLES.groupTitle}">{{title}}</h3>
  {{#each fails}}
  <div style="${STYLES.fail}">
    <div style="font-weight:700;color:${fail}">{{title}}</div>
    <div style="margin-bottom:4px;color:${secondaryText}">{{details}}</div>
    {{#each followUps}}<div>{{this}}</div>{{/each}}
  </div>
  {{/each}}
  {{/each}}
  {{#if pastDueLines}}
  <h3 style="${STYLES.groupTitle}">Missed and overdue</h3>
  <ul style="margin:0;padding-left:20px;${SMALL_TEXT}">{{#each pastDueLines}}<li>{{this}}</li>{{/each}}</ul>
  {{/if}}
</div>
{{/each}}
<p style="${EMAIL_STYLES.footnote};${STYLES.section}">${REASON} <a href="{{unsubscribeUrl}}" style="color:${primary}">Unsubscribe</a></p>`,
  text: `
{{title}} for {{scope}}
{{longPeriod}}
{{summary}}
{{#each sites}}

== {{name}} ==
{{#each totals}}{{this}}{{#unless @last}}, {{/unless}}{{/each}}
{{#each warnings}}
{{this}}
{{/each}}
{{#each failGroups}}

{{title}}:
{{#each fails}}
- {{title}}
  {{details}}
  {{#each followUps}}
  {{this}}
  {{/each}}
{{/each}}
{{/each}}
{{#if pastDueLines}}

Missed and overdue:
{{#each pastDueLines}}
- {{this}}
{{/each}}
{{/if}}
{{/each}}

${REASON}
Unsubscribe: {{unsubscribeUrl}}`,
});
