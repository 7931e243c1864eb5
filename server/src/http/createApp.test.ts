import { MAX_REQUEST_BYTES } from '@trivet/domain';
import {
  createApiClient,
  type SessionClient,
} from '../../../__tests__/support/apiClient';
import { createId } from '../../../__tests__/support/builders';
import { createTestOrganisation } from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let admin: SessionClient;

beforeAll(async () => {
  admin = await createTestOrganisation(server);
});

describe('createApp', () => {
  it.each(['GET', 'HEAD'])('responds to %s /health with 204', async method => {
    const response = await createApiClient(server.url).sendRequest(
      method,
      '/health',
    );

    expect(response.status).toBe(204);
  });

  it.each([
    '/sites',
    '/unknown',
    `/report-subscriptions/${createId()}/unsubscribe`,
  ])('sets security and cache headers on %s', async path => {
    const { headers } = await admin.get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining('frame-ancestors'),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
    expect(headers.get('X-Powered-By')).toBeNull();
  });

  it.each([
    ['/unknown', 404, 'not_found'],
    ['/sites/not-a-uuid', 404, 'not_found'],
    ['/sites/%E0', 400, 'invalid_request'],
    ['/sites?cursor=abc', 422, 'validation_failed'],
    ['/sites?search=a&search=b', 422, 'validation_failed'],
    ['/sites?search=%00', 422, 'validation_failed'],
  ])('responds to GET %s with %i %s', async (path, status, code) => {
    expect(await admin.get(path)).toMatchObject({
      status,
      body: { error: { code } },
    });
  });

  it.each([
    ['{"name":', 400, 'invalid_json'],
    ['null', 400, 'invalid_json'],
    ['[]', 422, 'validation_failed'],
    ['', 422, 'validation_failed'],
  ])('responds to the body "%s" with %i %s', async (text, status, code) => {
    const response = await admin.post('/sites', Buffer.from(text));

    expect(response).toMatchObject({ status, body: { error: { code } } });
  });

  it('reads a JSON body whatever its Content-Type', async () => {
    const response = await admin.sendRequest(
      'PATCH',
      '/organisation',
      { name: 'Larkspur' },
      { 'Content-Type': 'text/plain' },
    );

    expect(response.body.name).toBe('Larkspur');
  });

  it.each([
    ['/sites', MAX_REQUEST_BYTES],
    ['/auth/request-code', 16_384],
  ])(
    'responds to a body for %s over %i bytes with a 413 that names the limit',
    async (path, limit) => {
      const response = await admin.post(path, { name: 'x'.repeat(limit) });

      expect(response.status).toBe(413);
      expect(response.body.error.message).toContain(`${limit} bytes`);
    },
  );
});
