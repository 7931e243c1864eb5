import express, { type Express } from 'express';
import { renderInboxPage } from './inboxPage';
import type { SmtpInbox } from './startSmtpInbox';

export function createInboxApp(inbox: SmtpInbox): Express {
  const app = express();

  app.get('/', (request, response) => {
    response.send(renderInboxPage(inbox.messages, request.query.id));
  });

  app.get('/messages/newest', (request, response) => {
    const message = inbox.findNewestMessage(String(request.query.to));
    response.status(message ? 200 : 404).json(message ?? null);
  });

  return app;
}
