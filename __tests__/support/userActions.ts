import { fireEventAsync, screen } from '@testing-library/react-native';

const KEY_LABELS: Record<string, string> = {
  '.': 'Decimal point',
  '-': 'Plus or minus',
};

type Label = string | RegExp;

/** Takes the last match, which is the topmost when a sheet is open. */
export async function pressControl(role: string, name: Label): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await fireEventAsync.press(controls.at(-1)!);
}

export function pressButton(name: Label): Promise<void> {
  return pressControl('button', name);
}

/** Presses the first list row whose label starts with `title`. */
export async function pressRow(title: string): Promise<void> {
  const [row] = await screen.findAllByLabelText(new RegExp(`^${title}[, ]`));
  await fireEventAsync.press(row);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', new RegExp(`^${name}`));
}

export async function fillField(label: Label, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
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

/** Records a reading from Today. A failing one needs `presetAction`. */
export async function recordTemperature(
  checkName: string,
  valueText: string,
  presetAction?: string,
): Promise<void> {
  await enterTemperature(checkName, valueText);
  if (presetAction) {
    await pressButton('Record corrective action');
    await pressControl('radio', presetAction);
  }
  await pressButton('Save check');
  await screen.findByText(`${checkName} saved`);
}
