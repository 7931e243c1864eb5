import Handlebars from 'handlebars';
import { EMAIL_COLORS } from '../../server/src/mail/layout';

export const renderLoginPage = Handlebars.compile<{
  email: unknown;
}>(`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Development identity provider</title>
  <style>
    body { margin: 24px; color: ${EMAIL_COLORS.text}; font: 16px/1.4 system-ui, sans-serif; }
    h1 { font-size: 20px; }
    input, button { box-sizing: border-box; width: 100%; height: 52px; margin: 8px 0; padding: 0 16px; border: 1px solid ${EMAIL_COLORS.border}; border-radius: 12px; font: inherit; }
    button { background: ${EMAIL_COLORS.text}; color: white; font-weight: 600; }
  </style>
</head>
<body>
  <h1>Development identity provider</h1>
  <p>This page stands in for Microsoft or Google. It vouches for any address, with no password.</p>
  <form method="post">
    <label>Email <input name="email" type="email" value="{{email}}" required></label>
    <button>Sign in</button>
  </form>
</body>
</html>`);
