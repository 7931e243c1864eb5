import type { ReportSubscription } from '@trivet/domain';
import type { Response } from 'express';
import Handlebars from 'handlebars';
import { EMAIL_COLORS, EMAIL_STYLES, HTML_LAYOUT } from '../mail/layout';

const BUTTON_STYLE = `width:100%;min-height:56px;border:0;border-radius:12px;background:${EMAIL_COLORS.primary};color:${EMAIL_COLORS.surface};font:inherit;font-weight:700;cursor:pointer`;

const renderLayout = Handlebars.compile(HTML_LAYOUT);
const renderContent = Handlebars.compile(`
{{#if subscription.unsubscribedAt}}
<h1 style="${EMAIL_STYLES.heading}">You’re unsubscribed</h1>
<p style="${EMAIL_STYLES.paragraph}">We’ll no longer send this {{subscription.frequency}} report to <strong>{{subscription.email}}</strong>.</p>
<p style="${EMAIL_STYLES.footnote}">Changed your mind? A kitchen manager can turn it back on in Trivet, under Reports.</p>
{{else if subscription}}
<h1 style="${EMAIL_STYLES.heading}">Stop this report?</h1>
<p style="${EMAIL_STYLES.paragraph}">We’ll stop sending this {{subscription.frequency}} food safety report to <strong>{{subscription.email}}</strong>.</p>
<form method="post"><button style="${BUTTON_STYLE}">Unsubscribe</button></form>
{{else}}
<h1 style="${EMAIL_STYLES.heading}">This link no longer works</h1>
<p style="${EMAIL_STYLES.footnote}">The report may already have been stopped. If it still arrives, use the link in the latest email.</p>
{{/if}}`);

/** Without a `subscription`, sends a 404 page. */
export function sendUnsubscribePage(
  response: Response,
  subscription: ReportSubscription | undefined,
): void {
  const content = renderContent({ subscription });
  response
    .status(subscription ? 200 : 404)
    .send(renderLayout({ subject: 'Unsubscribe · Trivet', content }));
}
