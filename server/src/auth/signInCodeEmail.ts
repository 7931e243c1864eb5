import { compileEmail } from '../mail/compileEmail';
import { EMAIL_COLORS, EMAIL_STYLES } from '../mail/layout';

export const renderSignInCodeEmail = compileEmail<{
  code: string;
  lifetimeMins: number;
}>({
  subject: '{{code}} is your Trivet sign-in code',
  html: `
<h1 style="${EMAIL_STYLES.heading}">Your sign-in code</h1>
<p style="${EMAIL_STYLES.paragraph}">Enter this code in the Trivet app. It works once, for the next {{lifetimeMins}} minutes.</p>
<p style="${EMAIL_STYLES.panel};color:${EMAIL_COLORS.primary};font-size:36px;line-height:48px;font-weight:700;letter-spacing:6px;text-align:center">{{code}}</p>
<p style="${EMAIL_STYLES.footnote}">Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.</p>`,
  text: `
Your sign-in code is {{code}}

Enter it in the Trivet app. It works once, for the next {{lifetimeMins}} minutes.

Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.`,
});
