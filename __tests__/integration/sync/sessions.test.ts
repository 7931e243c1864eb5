import {
  dropRequest,
  dropResponse,
  respondWithError,
  stallRequest,
} from '../../../dev/fakes/networkFaults';
import { sitesApi } from '../../../src/api/sitesApi';
import { signOutUser } from '../../../src/auth/sessionThunks';
import { createAppStore } from '../../../src/store/createAppStore';
import { selectRecords } from '../../../src/sync/localDataSelectors';
import { requestSync } from '../../../src/sync/syncTriggers';
import { createTestSite, createTestUser } from '../../support/factories';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';
import { waitUntil } from '../../support/waitUntil';

const {
  server,
  kitchen,
  setTime,
  openApp,
  createSignedInDevice,
  listServerRecords,
  listServerRecordIds,
} = setUpSyncTest();

const AFTER_TOKEN_EXPIRY = '2027-01-11T10:20:00.000Z';

function countRefreshes({ network }: HeadlessApp) {
  return network.requestLog.filter(line => line === 'POST /auth/refresh')
    .length;
}

function updateCook(changes: object) {
  return kitchen.admin.patch(`/users/${kitchen.cook.user.id}`, changes);
}

async function openAppWithPendingRecord() {
  const app = await openApp();
  app.network.setOnline(false);
  const recordId = await app.saveReading('Dairy fridge', {
    photoName: await app.takePhoto(),
  });
  await app.runSync();
  app.network.setOnline(true);
  return { app, recordId };
}

describe('with an expired access token', () => {
  let app: HeadlessApp;

  beforeEach(async () => {
    app = await openApp();
    app.network.requestLog.length = 0;
    await setTime(AFTER_TOKEN_EXPIRY);
  });

  it('refreshes and uploads', async () => {
    const recordId = await app.saveReading();
    await app.runSync();

    expect(await listServerRecordIds()).toEqual([recordId]);
  });

  it('shares one refresh between concurrent requests', async () => {
    await app.store.dispatch((_dispatch, _getState, { apiClient }) =>
      Promise.all(
        Array.from({ length: 5 }, () =>
          apiClient.sendRequest({ url: '/sites' }),
        ),
      ),
    );

    expect(countRefreshes(app)).toBe(1);
  });

  it.each([
    ['request', dropRequest],
    ['response', dropResponse],
  ])('recovers from a lost refresh %s', async (_part, fault) => {
    app.network.injectFaultOnce('POST /auth/refresh', fault);
    await app.runSync();

    await app.runSync();

    expect(countRefreshes(app)).toBe(2);
    expect(app.getState()).toMatchObject({
      session: { user: { id: kitchen.cook.user.id } },
      sync: { failure: null },
    });
  });

  it('ends the session when the refresh token is rejected', async () => {
    await server.queryRows('delete from refresh_tokens where user_id = $1', [
      kitchen.cook.user.id,
    ]);

    await app.runSync();

    expect(app.getState().session).toEqual({
      user: null,
      endReason: 'expired',
    });
  });

  it('refreshes once and keeps the session when the new token also gets a 401', async () => {
    const fault = respondWithError(401, 'invalid_access_token');
    app.network.injectFaultOnce('GET /sync', fault);
    app.network.injectFaultOnce('GET /sync', fault);

    await app.runSync();

    expect(countRefreshes(app)).toBe(1);
    expect(app.getState().session.user).not.toBeNull();
  });

  it('opens offline from the cache', async () => {
    app.network.setOnline(false);

    await app.restartStore();

    expect(app.findCheck().name).toBe('Dairy fridge');
  });

  it('signs out without waiting for a stalled refresh', async () => {
    app.network.injectFaultOnce('POST /auth/refresh', stallRequest);
    app.store.dispatch(requestSync());
    await waitUntil(() => countRefreshes(app) === 1);

    await app.store.dispatch(signOutUser());

    expect(app.getState().session).toEqual({ user: null, endReason: null });
  });
});

describe('when the user is deactivated with a record pending', () => {
  let app: HeadlessApp;
  let recordId: string;

  beforeEach(async () => {
    ({ app, recordId } = await openAppWithPendingRecord());
    await updateCook({ active: false });
    await app.runSync();
  });

  it('signs the user out at the next sync', () => {
    expect(app.getState().session).toEqual({
      user: null,
      endReason: 'deactivated',
    });
  });

  it('clears the tokens and the cache, and keeps the queue', async () => {
    const keys = await app.device.storage.getAllKeys();

    expect(keys.filter(key => /^(cache|session|queue)\//.test(key))).toEqual([
      `queue/${recordId}`,
    ]);
    expect(await app.device.secureStorage.getItem('refreshToken')).toBeNull();
  });

  it("uploads the record and photo under the author's name when another user signs in", async () => {
    const otherUser = await createTestUser(server, kitchen.admin, {
      siteIds: [kitchen.site.id],
    });

    await app.signInAs(otherUser);

    expect(await listServerRecords()).toMatchObject([
      {
        id: recordId,
        userId: kitchen.cook.user.id,
        uploadedBy: otherUser.user.id,
        photoUri: `/records/${recordId}/photo`,
      },
    ]);
  });

  it('hides and keeps the record when a user of another site signs in', async () => {
    const otherSite = await createTestSite(kitchen.admin);

    await app.signInAs(
      await createTestUser(server, kitchen.admin, { siteIds: [otherSite.id] }),
    );

    expect(selectRecords(app.getState())).toEqual([]);
    expect(app.listStatuses()).toEqual(['pending']);
  });
});

it('lets another user upload a record whose author lost the site', async () => {
  const { app, recordId } = await openAppWithPendingRecord();
  await updateCook({ siteIds: [] });
  await app.runSync();
  await app.store.dispatch(signOutUser());

  await app.signInAs(kitchen.admin);

  expect(await listServerRecordIds()).toEqual([recordId]);
});

describe('after a 403 outside sync', () => {
  const createSite = () =>
    sitesApi.endpoints.createSite.initiate({ name: 'Riverside' });

  it('shows the failure', async () => {
    const showFailure = jest.fn();
    const store = createAppStore(
      await createSignedInDevice(kitchen.cook),
      showFailure,
    );

    await store.dispatch(createSite());

    expect(showFailure).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'forbidden' }),
    );
  });

  it("pulls the user's current role and stays signed in", async () => {
    const app = await openApp();
    await updateCook({ role: 'manager' });

    await app.store.dispatch(createSite());
    await waitUntil(() => app.getState().session.user?.role !== 'staff');

    expect(app.getState().session.user?.role).toBe('manager');
  });
});
