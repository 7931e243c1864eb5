import Handlebars from 'handlebars';
import { EMAIL_COLORS } from '../../server/src/mail/layout';
import type { InboxMessage } from './inboxMessage';

const renderTemplate = Handlebars.compile(`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Trivet development inbox</title>
  <link rel="icon" href="data:,">
  <style>
    * { box-sizing: border-box; }
    body { margin: 0; background: ${EMAIL_COLORS.page}; color: ${EMAIL_COLORS.text}; font: 15px/1.4 system-ui, sans-serif; }
    header { display: flex; align-items: center; justify-content: space-between; padding: 16px 24px; background: linear-gradient(90deg, ${EMAIL_COLORS.gradientStart}, ${EMAIL_COLORS.gradientEnd}); color: white; }
    h1, h2 { margin: 0; font-size: 20px; }
    a { color: inherit; }
    main { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 16px; padding: 16px; overflow-wrap: anywhere; }
    nav { flex: 1 1 280px; max-height: 88vh; overflow-y: auto; }
    nav a, article { display: block; margin-bottom: 8px; padding: 12px 16px; border: 1px solid ${EMAIL_COLORS.border}; border-radius: 12px; background: white; text-decoration: none; }
    nav a[aria-current] { border-color: ${EMAIL_COLORS.primary}; background: ${EMAIL_COLORS.accentTint}; }
    article { flex: 3 1 360px; }
    small { display: block; color: ${EMAIL_COLORS.secondaryText}; }
    iframe { width: 100%; height: 68vh; margin: 12px 0; border: 0; border-radius: 12px; }
    pre { white-space: pre-wrap; }
  </style>
</head>
<body>
  <header><h1>Trivet development inbox</h1><a href="./">Refresh</a></header>
  <main>
    {{#if selectedMessage}}
    <nav aria-label="Messages">
      {{#each messages}}
      <a href="?id={{id}}" {{#if isSelected}}aria-current="page"{{/if}}><strong>{{subject}}</strong><small>{{time}} · {{to}}</small></a>
      {{/each}}
    </nav>
    <article>
      <h2>{{selectedMessage.subject}}</h2>
      <small>To {{selectedMessage.to}}</small>
      <iframe title="Message" sandbox srcdoc="{{selectedMessage.html}}"></iframe>
      <details><summary>Plain text</summary><pre>{{selectedMessage.text}}</pre></details>
    </article>
    {{else}}
    <article><h2>No emails yet</h2>Ask for a sign-in code in the app, then refresh. Nothing here leaves this computer.</article>
    {{/if}}
  </main>
</body>
</html>`);

/** Shows the newest message when `selectedId` matches none. */
export function renderInboxPage(
  messages: InboxMessage[],
  selectedId: unknown,
): string {
  const selectedMessage =
    messages.find(({ id }) => id === selectedId) ?? messages[0];
  return renderTemplate({
    selectedMessage,
    messages: messages.map(message => ({
      ...message,
      time: new Date(message.receivedAt).toLocaleTimeString('en-GB'),
      isSelected: message === selectedMessage,
    })),
  });
}
