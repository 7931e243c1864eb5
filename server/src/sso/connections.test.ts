import { createServer } from 'node:http';
import {
  createSsoOrganisation,
  setUpOpenIdProvider,
  type SsoOrganisation,
} from '../../../__tests__/support/openIdProvider';
import { createSsoClient } from '../../../__tests__/support/ssoClient';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { closeHttpServer, listenOnPort } from '../http/listen';

const server = setUpTestServer();
const sso = setUpOpenIdProvider(server);
const client = createSsoClient(server);
let organisation: SsoOrganisation;

const handleStubRequest = jest.fn((_request, response) =>
  response.writeHead(404).end(),
);
const stubServer = createServer(handleStubRequest);
let stubPort: number;

beforeAll(async () => {
  stubPort = await listenOnPort(stubServer, 0, '127.0.0.1');
});
beforeEach(async () => {
  handleStubRequest.mockClear();
  organisation = await createSsoOrganisation(server, sso);
});
afterAll(() => closeHttpServer(stubServer));

function patchSso(fields: object) {
  return organisation.admin.patch('/organisation', {
    sso: { ...sso, ...fields },
  });
}

describe('the client secret', () => {
  it('is left out of the response', async () => {
    const response = await organisation.admin.get('/organisation');

    expect(response.body.sso).toEqual({
      provider: 'oidc',
      issuer: sso.issuer,
      clientId: sso.clientId,
    });
  });

  it.each(['sso_connections', 'audit_entries'])(
    'is not readable in %s',
    async table => {
      const rows = JSON.stringify(
        await server.queryRows(`select * from ${table}`),
      );

      expect(rows).toContain(sso.clientId);
      expect(rows).not.toContain(sso.clientSecret);
    },
  );

  it('is kept when a change omits it', async () => {
    expect((await patchSso({ clientSecret: '' })).status).toBe(200);

    expect((await client.signIn(organisation.user.email)).status).toBe(200);
  });

  it('is required for a new client id', async () => {
    const response = await patchSso({ clientId: 'other', clientSecret: '' });

    expect(response.body.error.fieldErrors).toEqual({
      'sso.clientSecret': 'required',
    });
  });
});

describe('the issuer', () => {
  it('is refused without a request when its host is not in SSO_ISSUER_HOSTS', async () => {
    const response = await patchSso({ issuer: `http://localhost:${stubPort}` });

    expect(response.body.error.fieldErrors).toEqual({
      'sso.issuer': 'issuer_not_allowed',
    });
    expect(handleStubRequest).not.toHaveBeenCalled();
  });

  it('is not contacted at sign-in once its host has left SSO_ISSUER_HOSTS', async () => {
    await server.queryRows(
      'update sso_connections set sso = sso || $1 where org_id = $2',
      [
        JSON.stringify({ issuer: `http://localhost:${stubPort}` }),
        organisation.user.orgId,
      ],
    );

    const response = await client.startAttempt(organisation.user.email);

    expect(response.body.error.code).toBe('sso_provider_unavailable');
    expect(handleStubRequest).not.toHaveBeenCalled();
  });

  it('is refused when it has no discovery document', async () => {
    const response = await patchSso({ issuer: `http://127.0.0.1:${stubPort}` });

    expect(response.body.error.fieldErrors).toEqual({
      'sso.issuer': 'issuer_unreachable',
    });
  });

  it('is kept when the organisation is renamed', async () => {
    const response = await organisation.admin.patch('/organisation', {
      name: 'Larkspur Meals',
    });

    expect(response.body.sso.issuer).toBe(sso.issuer);
  });
});
