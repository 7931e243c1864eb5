export const EMAIL_COLORS = {
  primary: '#BF4C00',
  accentTint: '#FFF5EF',
  gradientStart: '#C94F00',
  gradientEnd: '#CE2169',
  page: '#F8F9FA',
  surface: '#FFFFFF',
  text: '#1E293B',
  secondaryText: '#5B6B82',
  border: '#E2E8F0',
};

/** Inline styles, because many mail clients discard style sheets. */
export const EMAIL_STYLES = {
  heading: 'margin:0 0 12px;font-size:24px;line-height:30px;font-weight:700',
  paragraph: 'margin:0 0 16px',
  panel: `margin:0 0 16px;padding:16px;border-radius:12px;background:${EMAIL_COLORS.accentTint}`,
  footnote: `margin:0;font-size:14px;line-height:20px;color:${EMAIL_COLORS.secondaryText}`,
};

const FONT_STYLE =
  "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TAGLINE = 'Trivet · Food safety records for school kitchens';

export const HTML_LAYOUT = `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{subject}}</title>
</head>
<body style="margin:0;padding:16px;background:${EMAIL_COLORS.page}">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;table-layout:fixed;${FONT_STYLE}">
    <tr>
      <td style="padding:20px 24px;border-radius:16px 16px 0 0;background-color:${EMAIL_COLORS.gradientStart};background-image:linear-gradient(90deg,${EMAIL_COLORS.gradientStart},${EMAIL_COLORS.gradientEnd});color:${EMAIL_COLORS.surface};font-size:24px;font-weight:800">Trivet</td>
    </tr>
    <tr>
      <td style="padding:24px;border:1px solid ${EMAIL_COLORS.border};border-top:0;border-radius:0 0 16px 16px;background:${EMAIL_COLORS.surface};color:${EMAIL_COLORS.text};font-size:16px;line-height:24px;overflow-wrap:break-word">{{{content}}}</td>
    </tr>
    <tr>
      <td align="center" style="padding:16px 0;font-size:12px;color:${EMAIL_COLORS.secondaryText}">${TAGLINE}</td>
    </tr>
  </table>
</body>
</html>`;

export const TEXT_LAYOUT = `{{content}}

${TAGLINE}
`;
