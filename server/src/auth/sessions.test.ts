import { addMinutes } from '@trivet/domain';
import {
  createApiClient,
  type SessionClient,
} from '../../../__tests__/support/apiClient';
import {
  createTestOrganisation,
  createTestUser,
  signIn,
} from '../../../__tests__/support/factories';
import { START_TIME } from '../../../__tests__/support/serverControls';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { signAccessToken } from './accessTokens';

const server = setUpTestServer();
let admin: SessionClient;

beforeEach(async () => {
  admin = await createTestOrganisation(server);
});

function refreshSession(refreshToken: string) {
  return createApiClient(server.url).post('/auth/refresh', { refreshToken });
}

function setElapsedDays(dayCount: number) {
  return server.setTime(addMinutes(START_TIME, dayCount * 24 * 60));
}

describe('an access token', () => {
  it.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes gets %i', async (elapsedMins, expected) => {
    await server.setTime(addMinutes(START_TIME, elapsedMins));

    const response = await createApiClient(server.url, admin.accessToken).get(
      '/sites',
    );

    expect(response.status).toBe(expected);
  });

  it('is refused when signed with another secret', async () => {
    const settings = {
      ...server.dependencies.settings,
      tokenSecret: 'x'.repeat(32),
    };
    const accessToken = signAccessToken(
      { ...server.dependencies, settings },
      admin.user.id,
    );

    const response = await createApiClient(server.url, accessToken).get(
      '/sites',
    );

    expect(response.body.error.code).toBe('invalid_access_token');
  });

  it("follows a change of the user's role at once", async () => {
    const manager = await createTestUser(server, admin, { role: 'manager' });

    await admin.patch(`/users/${manager.user.id}`, { role: 'staff' });

    expect((await manager.get('/templates')).body.error.code).toBe('forbidden');
  });
});

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const { body } = await refreshSession(admin.refreshToken);

    expect(body.user).toEqual(admin.user);
    expect(body.refreshToken).not.toBe(admin.refreshToken);
  });

  it('returns the same successor when the request is repeated', async () => {
    const { body } = await refreshSession(admin.refreshToken);

    const response = await refreshSession(admin.refreshToken);

    expect(response).toMatchObject({
      status: 200,
      body: { refreshToken: body.refreshToken },
    });
  });

  it('refuses a token whose successor has been used', async () => {
    const { body } = await refreshSession(admin.refreshToken);
    await refreshSession(body.refreshToken);

    expect(await refreshSession(admin.refreshToken)).toMatchObject({
      status: 401,
      body: { error: { code: 'invalid_refresh_token' } },
    });
  });

  it('refuses a token that was unused for 90 days', async () => {
    await setElapsedDays(90);

    expect((await refreshSession(admin.refreshToken)).status).toBe(401);
  });

  it('counts the 90 days from the last use', async () => {
    await setElapsedDays(89);
    const { body } = await refreshSession(admin.refreshToken);
    await setElapsedDays(178);

    expect((await refreshSession(body.refreshToken)).status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the refresh token', async () => {
    await admin.post('/auth/sign-out', { refreshToken: admin.refreshToken });

    expect((await refreshSession(admin.refreshToken)).status).toBe(401);
  });

  it("leaves the user's other devices signed in", async () => {
    const otherDevice = await signIn(server, admin.user.email);

    await admin.post('/auth/sign-out', { refreshToken: admin.refreshToken });

    expect((await refreshSession(otherDevice.refreshToken)).status).toBe(200);
  });
});

describe('a deactivated user', () => {
  const expectedRefusal = {
    status: 403,
    body: { error: { code: 'account_deactivated' } },
  };
  let staff: SessionClient;

  beforeEach(async () => {
    staff = await createTestUser(server, admin);
    await admin.patch(`/users/${staff.user.id}`, { active: false });
  });

  it('is refused with an unexpired access token', async () => {
    expect(await staff.get('/sites')).toMatchObject(expectedRefusal);
  });

  it('cannot refresh', async () => {
    expect(await refreshSession(staff.refreshToken)).toMatchObject(
      expectedRefusal,
    );
  });

  it('must sign in again after reactivation', async () => {
    await admin.patch(`/users/${staff.user.id}`, { active: true });

    expect((await refreshSession(staff.refreshToken)).status).toBe(401);
  });
});

describe('deleteExpiredCredentials', () => {
  it.each([
    [89, 1],
    [90, 0],
  ])('after %i days leaves %i refresh tokens', async (dayCount, expected) => {
    await setElapsedDays(dayCount);

    await server.runJob('deleteExpiredCredentials');

    expect(
      await server.queryRows(
        'select id from refresh_tokens where user_id = $1',
        [admin.user.id],
      ),
    ).toHaveLength(expected);
  });
});
