import { screen } from '@testing-library/react-native';
import type { Template } from '@trivet/domain';
import { createTestKitchen } from '../support/factories';
import { renderApp, setOnline } from '../support/renderApp';
import { setUpAppTest } from '../support/setUpAppTest';
import {
  fillField,
  openTab,
  pressAndConfirm,
  pressButton,
  pressControl,
  pressRow,
} from '../support/userActions';

const { server, createSignedInDevice } = setUpAppTest();

async function openEditor(overrides: Partial<Template> = {}) {
  const { admin, template } = await createTestKitchen(server, {
    template: overrides,
  });
  const path = `/templates/${template.id}`;
  const device = await createSignedInDevice(admin);
  await renderApp(device);
  await openTab('More');
  await pressRow('Templates');
  await pressRow(template.name);
  await pressButton('Edit');
  return {
    device,
    patchTemplate: (changes: object) => admin.patch(path, changes),
    getTemplate: async () => (await admin.get(path)).body,
  };
}

async function saveDraft() {
  await pressButton('Save draft');
  await screen.findByText('Draft saved');
}

it.each([
  ['6', 'The lowest temperature can’t be above the highest.'],
  ['1.25', 'Use one decimal place, like 4.5.'],
])('rejects minC "%s" and keeps the text', async (text, expectedMessage) => {
  await openEditor();
  await fillField('Lowest', text);

  await pressButton('Publish');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Lowest')).toHaveDisplayValue(text);
});

it('rejects a pass/fail template with no items', async () => {
  await openEditor();
  await pressControl('radio', 'Pass/fail');

  await pressButton('Publish');

  expect(await screen.findByText('Add at least one item.')).toBeOnTheScreen();
});

it('stores added, removed and reordered items', async () => {
  const { getTemplate } = await openEditor({
    type: 'passfail',
    items: ['Floors', 'Bins'],
  });
  await pressButton('Add an item');
  await fillField('What to check', 'Drains');
  await pressButton('Done');
  await pressButton('Remove, Floors');
  await pressControl('checkbox', 'Reorder, Checklist');
  await pressButton('Move up, Drains');

  await saveDraft();

  expect((await getTemplate()).items).toEqual(['Drains', 'Bins']);
});

it('says what changes, and when, before publishing', async () => {
  await openEditor();
  await fillField('Highest', '4');

  await pressButton('Publish');

  expect(await screen.findByText('Highest: 5 °C → 4 °C')).toBeOnTheScreen();
  expect(screen.getByText(/^Takes effect tomorrow/)).toBeOnTheScreen();
});

it('warns before publishing a freezer limit that lacks its minus sign', async () => {
  await openEditor({ category: 'freezer', minC: null, maxC: -20 });
  await fillField('Highest', '18');

  await pressButton('Publish');

  expect(await screen.findByText(/has its minus sign/)).toBeOnTheScreen();
});

it('keeps the form when a save fails offline', async () => {
  const { device } = await openEditor();
  await fillField('Highest', '4');
  await setOnline(device, false);

  await pressButton('Save draft');

  expect(await screen.findByText(/^We can’t reach Trivet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Highest')).toHaveDisplayValue('4');
});

it('keeps the form when the user declines to discard it', async () => {
  await openEditor();
  await fillField('Highest', '4');

  await pressAndConfirm('Back', 'Keep editing');

  expect(screen.getByLabelText('Highest')).toHaveDisplayValue('4');
});

describe('when another admin saves first', () => {
  async function saveConflictingEdit() {
    const editor = await openEditor();
    await fillField('Highest', '4');
    await editor.patchTemplate({ maxC: 8 });
    await pressButton('Save draft');
    await screen.findByText('Someone else changed this template');
    return editor;
  }

  it('shows their change and stores nothing', async () => {
    const { getTemplate } = await saveConflictingEdit();

    expect(screen.getByText('Highest: 5 °C → 8 °C')).toBeOnTheScreen();
    expect((await getTemplate()).maxC).toBe(8);
  });

  it('overwrites their change on request', async () => {
    const { getTemplate } = await saveConflictingEdit();

    await pressButton('Replace theirs with mine');

    await screen.findByText('Draft saved');
    expect((await getTemplate()).maxC).toBe(4);
  });

  it('loads their change on request', async () => {
    await saveConflictingEdit();

    await pressButton('Discard mine and use theirs');

    expect(screen.getByLabelText('Highest')).toHaveDisplayValue('8');
  });
});
