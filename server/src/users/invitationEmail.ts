import { compileEmail } from '../mail/compileEmail';
import { EMAIL_STYLES } from '../mail/layout';

export const renderInvitationEmail = compileEmail<{
  displayName: string;
  email: string;
  inviterName: string;
  organisationName: string;
  roleDescription: string;
}>({
  subject: 'Join {{organisationName}} on Trivet',
  html: `
<h1 style="${EMAIL_STYLES.heading}">Join {{organisationName}}</h1>
<p style="${EMAIL_STYLES.paragraph}">Hello {{displayName}},</p>
<p style="${EMAIL_STYLES.paragraph}">{{inviterName}} has invited you to Trivet, where you can {{roleDescription}}.</p>
<ol style="${EMAIL_STYLES.panel};padding-left:36px;line-height:28px">
  <li>Open the Trivet app on your phone or the kitchen’s tablet.</li>
  <li>Sign in with <strong>{{email}}</strong></li>
  <li>Enter the six-digit code that we email you. There is no password.</li>
</ol>
<p style="${EMAIL_STYLES.footnote}">Don’t have the app? Ask {{inviterName}}. If you weren’t expecting this, you can ignore it.</p>`,
  text: `
Hello {{displayName}},

{{inviterName}} has invited you to join {{organisationName}} on Trivet, where you can {{roleDescription}}.

1. Open the Trivet app on your phone or the kitchen’s tablet.
2. Sign in with {{email}}
3. Enter the six-digit code that we email you. There is no password.

Don’t have the app? Ask {{inviterName}}. If you weren’t expecting this, you can ignore it.`,
});
