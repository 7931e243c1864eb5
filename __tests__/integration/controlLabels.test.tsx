import {
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { more, tabs } from '../../src/i18n/en';
import { MENU_SECTIONS } from '../../src/settings/menuSections';
import { createTestKitchen } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  enterTemperature,
  openTab,
  pressButton,
  pressRow,
} from '../support/userActions';

const { server, setTime, createDevice, createSignedInDevice } = setUpAppTest();

const MENU_TITLES = MENU_SECTIONS.flatMap(section => section.items).map(
  item => more[item.screen].title,
);

function listControls() {
  return screen.UNSAFE_root.findAll(
    node =>
      typeof node.type === 'string' &&
      (node.props.onClick !== undefined ||
        ['TextInput', 'RCTSwitch'].includes(node.type)) &&
      !isHiddenFromAccessibility(node),
  ).map(({ type, props }) => ({
    role:
      type === 'TextInput'
        ? 'textbox'
        : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  }));
}

async function expectLabelledControls() {
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading').length).toBe(0),
  );
  const controls = listControls();
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

it('gives every sign-in control a role and a label', async () => {
  await renderApp(createDevice());
  await screen.findByText('Work email');

  await expectLabelledControls();
});

describe('gives every control a role and a label', () => {
  beforeEach(async () => {
    const { admin } = await createTestKitchen(server);
    await setTime('2027-01-11T10:05:00Z');
    await server.runJob('raiseAlerts');
    await renderApp(await createSignedInDevice(admin));
  });

  it.each(Object.values(tabs))('on the %s tab', async name => {
    await openTab(name);

    await expectLabelledControls();
  });

  it.each(MENU_TITLES)('on %s', async title => {
    await openTab('More');
    await pressRow(title);

    await expectLabelledControls();
  });

  it('on the record form', async () => {
    await enterTemperature('Fridge temperature', '3.0');

    await expectLabelledControls();
  });

  it('on the corrective action step', async () => {
    await enterTemperature('Fridge temperature', '7.2');
    await pressButton('Record corrective action');

    await expectLabelledControls();
  });
});
