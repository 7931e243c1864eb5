import { createEmailAddress } from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { enqueueEmails } from './enqueueEmails';

const server = setUpTestServer();

function buildEmail() {
  return {
    to: createEmailAddress(),
    subject: 'Hello',
    html: '<p>Hello</p>',
    text: 'Hello',
  };
}

async function enqueueDuringOutage() {
  const email = buildEmail();
  server.inbox.setAvailable(false);
  await enqueueEmails(server.dependencies.database, [email]);
  await server.runQueuedJobs();
  return email;
}

describe('enqueueEmails', () => {
  it('sends the email once after an SMTP outage', async () => {
    const { to } = await enqueueDuringOutage();

    server.inbox.setAvailable(true);

    expect(await server.listEmails(to)).toHaveLength(1);
  });

  it('logs a failed attempt without the address', async () => {
    const { to } = await enqueueDuringOutage();

    expect(server.logLines.join()).toContain('Mailbox [email] is unavailable');
    expect(server.logLines.join()).not.toContain(to);
  });

  it('sends nothing when the transaction rolls back', async () => {
    const email = buildEmail();
    const transaction = await server.dependencies.database
      .startTransaction()
      .execute();
    await enqueueEmails(transaction, [email]);

    await transaction.rollback().execute();

    expect(await server.listEmails(email.to)).toEqual([]);
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const email = { ...buildEmail(), subject: 'Hello\r\nX-Extra: 1' };

    await enqueueEmails(server.dependencies.database, [email]);

    expect((await server.waitForEmail(email.to)).headers).not.toHaveProperty(
      'x-extra',
    );
  });
});
