import { MAX_CACHED_SITES, type Site } from '@trivet/domain';
import { siteOpened } from '../../../src/settings/preferencesSlice';
import {
  selectCurrentSite,
  selectSites,
} from '../../../src/sites/siteSelectors';
import { selectIsSiteCached } from '../../../src/sync/cache/cacheSelectors';
import { createTestSite } from '../../support/factories';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';

const { kitchen, openApp, createSignedInDevice } = setUpSyncTest();

function setCookSites(sites: Site[]) {
  return kitchen.admin.patch(`/users/${kitchen.cook.user.id}`, {
    siteIds: sites.map(({ id }) => id),
  });
}

async function listKeysContaining({ device }: HeadlessApp, text: string) {
  return (await device.storage.getAllKeys()).filter(key => key.includes(text));
}

it('pulls the existing records of a site that the user gains', async () => {
  const adminApp = await openApp(await createSignedInDevice(kitchen.admin));
  const recordId = await adminApp.saveReading();
  await adminApp.runSync();
  await setCookSites([]);
  const app = await openApp();

  await setCookSites([kitchen.site]);
  await app.runSync();

  expect(app.findCheck().records).toMatchObject([{ id: recordId }]);
});

describe('when the user loses a site', () => {
  let app: HeadlessApp;
  let otherSite: Site;

  beforeEach(async () => {
    otherSite = await createTestSite(kitchen.admin);
    await setCookSites([kitchen.site, otherSite]);
    app = await openApp();
    app.store.dispatch(siteOpened(kitchen.site.id));
    await app.saveReading();
    await app.runSync();
    const { files } = app.device;
    for (const { id } of [kitchen.site, otherSite]) {
      await files.saveLastReport(
        id,
        await files.writeTextFile('report.csv', ''),
      );
    }

    await setCookSites([otherSite]);
    await app.runSync();
  });

  it("removes the site's rows from storage", async () => {
    expect(await listKeysContaining(app, kitchen.site.id)).toEqual([]);
  });

  it("deletes only that site's saved report", async () => {
    expect(await app.device.files.getLastReport(kitchen.site.id)).toBeNull();
    expect(await app.device.files.getLastReport(otherSite.id)).not.toBeNull();
  });

  it('opens the remaining site', () => {
    expect(selectCurrentSite(app.getState())?.id).toBe(otherSite.id);
  });
});

describe('with more than ten sites', () => {
  let app: HeadlessApp;
  let otherSites: Site[];

  beforeEach(async () => {
    otherSites = [];
    while (otherSites.length < MAX_CACHED_SITES) {
      otherSites.push(await createTestSite(kitchen.admin));
    }
    app = await openApp(await createSignedInDevice(kitchen.admin));
    app.store.dispatch(siteOpened(kitchen.site.id));
    await app.runSync();
  });

  async function openOtherSites() {
    otherSites.forEach(({ id }) => app.store.dispatch(siteOpened(id)));
    await app.runSync();
  }

  it('lists every site and caches only the opened one', () => {
    const sites = selectSites(app.getState());

    expect(sites).toHaveLength(11);
    expect(
      sites.filter(({ id }) => selectIsSiteCached(app.getState(), id)),
    ).toMatchObject([{ id: kitchen.site.id }]);
  });

  it('evicts the site that was opened least recently', async () => {
    await openOtherSites();

    expect(await listKeysContaining(app, `cache/${kitchen.site.id}`)).toEqual(
      [],
    );
  });

  it('uploads the pending record of a site that is no longer among the ten', async () => {
    app.network.setOnline(false);
    await app.saveReading();
    await openOtherSites();

    app.network.setOnline(true);
    await app.runSync();

    expect(app.listStatuses()).toEqual([]);
  });
});
