import { buildSite } from '../../../__tests__/support/builders';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import '../../i18n';
import { MIN_INTERVALS_MS, watchPushMessages } from './watchPushMessages';

const cachedSite = buildSite();
const state = {
  cache: { sites: { [cachedSite.id]: cachedSite } },
  preferences: { recentSiteIds: [] },
};

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startWatching() {
  const services = createFakeServices({ apiUrl: 'https://api.trivet.example' });
  const { fireMessage } = services.pushGateway;
  const dispatch = jest.fn();
  const requestSync = jest.fn();
  const stopWatching = watchPushMessages('this-device')(dispatch, () => state, {
    services,
    syncScheduler: { requestSync },
  });
  return {
    dispatch,
    requestSync,
    stopWatching,
    notifications: services.notifications.shownNotifications,
    fireAlerts: (...alerts) => fireMessage({ type: 'alerts', alerts }),
    fireChange: (siteIds, hasConfigurationChanged = false) =>
      fireMessage({ type: 'change', siteIds, hasConfigurationChanged }),
  };
}

function buildAlert(kind, fields = {}) {
  const names = { siteName: 'Oakfield', checkName: 'Dairy fridge' };
  return { id: 'alert', kind, valueC: null, ...names, ...fields };
}

it.each([
  ['a cached site', [cachedSite.id], false, 1],
  ['the configuration', [], true, 1],
  ['an uncached site', ['uncached'], false, 0],
])(
  'syncs only what the device holds after a change to %s',
  (_subject, siteIds, hasConfigurationChanged, expectedCount) => {
    const { fireChange, requestSync } = startWatching();

    fireChange(siteIds, hasConfigurationChanged);

    expect(requestSync).toHaveBeenCalledTimes(expectedCount);
  },
);

it('refetches twice for a burst of changes at 300 uncached sites', () => {
  const { fireChange, dispatch } = startWatching();

  for (let index = 0; index < 300; index += 1) {
    fireChange([`site-${index}`]);
  }
  jest.runAllTimers();

  expect(dispatch).toHaveBeenCalledTimes(2);
});

it('names the site, check and reading of a fail', () => {
  const { fireAlerts, notifications } = startWatching();

  fireAlerts(buildAlert('fail', { valueC: 7.2 }));

  expect(notifications).toMatchObject([
    { title: 'A check has failed', body: 'Oakfield · Dairy fridge 7.2 °C' },
  ]);
});

it('shows no notification for a fail recorded on this device', () => {
  const { fireAlerts, notifications } = startWatching();

  fireAlerts(buildAlert('fail', { deviceId: 'this-device' }));

  expect(notifications).toEqual([]);
});

it('summarises the overdue alerts that follow the first', () => {
  const { fireAlerts, notifications } = startWatching();

  for (let index = 1; index <= 40; index += 1) {
    fireAlerts(buildAlert('overdue', { siteName: `School ${index}` }));
  }
  jest.advanceTimersByTime(MIN_INTERVALS_MS.overdue);

  expect(notifications).toMatchObject([
    { title: 'A check became overdue' },
    {
      title: '39 checks became overdue',
      body: 'School 2, School 3 and 37 more',
    },
  ]);
});

it('does not delay a fail behind an overdue notification', () => {
  const { fireAlerts, notifications } = startWatching();
  fireAlerts(buildAlert('overdue'));

  fireAlerts(buildAlert('fail'));

  expect(notifications.at(-1).title).toBe('A check has failed');
});

it('drops a pending notification when it stops', () => {
  const { fireAlerts, notifications, stopWatching } = startWatching();
  fireAlerts(buildAlert('fail'));
  fireAlerts(buildAlert('fail'));

  stopWatching();
  jest.runAllTimers();

  expect(notifications).toHaveLength(1);
});
