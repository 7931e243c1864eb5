import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

const KEY_LABELS: Record<string, string> = {
  '.': 'Decimal point',
  '-': 'Plus or minus',
};

type Label = string | RegExp;

/**
 * fireEvent silently ignores a disabled or unmounted element. A background sync
 * can replace the element while waitFor returns, so it is queried again.
 */
async function findEnabledElement<Element>(getElement: () => Element) {
  await waitFor(() => expect(getElement()).toBeEnabled());
  return getElement();
}

/** Takes the last match, which is the topmost when a sheet is open. */
function findControl(role: string, name: Label) {
  return findEnabledElement(() => screen.getAllByRole(role, { name }).at(-1)!);
}

export async function pressControl(role: string, name: Label): Promise<void> {
  await fireEventAsync.press(await findControl(role, name));
}

export function pressButton(name: Label): Promise<void> {
  return pressControl('button', name);
}

/** Presses a button that opens a confirmation, then `resultLabel` in it. */
export async function pressAndConfirm(
  buttonLabel: Label,
  resultLabel: Label,
): Promise<void> {
  // Not awaited, because the handler resolves only after the confirmation.
  fireEvent.press(await findControl('button', buttonLabel));
  await pressButton(resultLabel);
}

/** Presses the first list row whose label starts with `title`. */
export async function pressRow(title: string): Promise<void> {
  const row = await findEnabledElement(
    () => screen.getAllByLabelText(new RegExp(`^${title}[, ]`))[0],
  );
  await fireEventAsync.press(row);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', new RegExp(`^${name}`));
}

export async function fillField(label: Label, text: string): Promise<void> {
  const field = await findEnabledElement(() => screen.getByLabelText(label));
  await fireEventAsync.changeText(field, text);
}

/** `value` is YYYY-MM-DD or HH:mm. */
export async function pickDateTime(
  fieldLabel: string,
  value: string,
): Promise<void> {
  await pressRow(fieldLabel);
  await fillField(/YYYY-MM-DD|HH:mm/, value);
  await pressButton('Confirm');
}

export async function typeOnKeypad(text: string): Promise<void> {
  for (const character of text) {
    await pressButton(KEY_LABELS[character] ?? character);
  }
}

export async function enterTemperature(
  checkName: string,
  valueText: string,
): Promise<void> {
  await pressRow(checkName);
  await typeOnKeypad(valueText);
}

/** Records a reading from Today. A failing one needs `presetAction`, and gets a re-check. */
export async function recordTemperature(
  checkName: string,
  valueText: string,
  presetAction?: string,
): Promise<void> {
  await enterTemperature(checkName, valueText);
  if (presetAction) {
    await pressButton('Record corrective action');
    await pressControl('radio', presetAction);
    await pressControl('radio', 'In 30 minutes');
  }
  await pressButton('Save check');
  await screen.findByText(`${checkName} saved`);
}
