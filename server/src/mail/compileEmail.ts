import Handlebars from 'handlebars';
import { HTML_LAYOUT, TEXT_LAYOUT } from './layout';
import type { Email } from './mailer';

/** Handlebars sources. Values are escaped in `html`, and a missing value throws. */
type EmailSources = { subject: string; html: string; text: string };

function compileHtml(source: string) {
  return Handlebars.compile(source, { strict: true });
}

function compileText(source: string) {
  return Handlebars.compile(source, { strict: true, noEscape: true });
}

const renderHtmlLayout = compileHtml(HTML_LAYOUT);
const renderTextLayout = compileText(TEXT_LAYOUT);

/** Returns a function that renders `sources` inside the shared layout. */
export function compileEmail<Data>(sources: EmailSources) {
  const renderSubject = compileText(sources.subject);
  const renderHtml = compileHtml(sources.html);
  const renderText = compileText(sources.text);

  return (to: string, data: Data): Email => {
    const subject = renderSubject(data);
    return {
      to,
      subject,
      html: renderHtmlLayout({ subject, content: renderHtml(data) }),
      text: renderTextLayout({ content: renderText(data).trim() }),
    };
  };
}
