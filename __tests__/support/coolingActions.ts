import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressAndConfirm,
  pressButton,
  pressControl,
  pressRow,
  typeOnKeypad,
} from './userActions';

/** Fills the open start form, and ends on the batch's timer. */
export async function submitBatchStart(dish: string): Promise<void> {
  await fillField('What’s cooling?', dish);
  await pressButton('Take the temperature');
  await typeOnKeypad('75');
  await pressButton('Start cooling');
  await screen.findByText(`Cooling: ${dish}`);
}

export async function startScheduledBatch(): Promise<void> {
  await pressRow('Cooling cooked food');
  await submitBatchStart('Beef chilli');
}

/** Types a reading from the timer. `localTime` defaults to the current time. */
export async function enterReading(
  valueText: string,
  localTime?: string,
): Promise<void> {
  await pressButton(/^(Take|Add) a reading$/);
  await typeOnKeypad(valueText);
  if (localTime) {
    await pressButton(/^Taken now/);
    await fillField('Time (HH:mm)', localTime);
    await pressButton('Confirm');
  }
}

/** Saves a reading that meets or fails a stage. */
export async function saveDecidingReading(
  valueText: string,
  localTime?: string,
): Promise<void> {
  await enterReading(valueText, localTime);
  await pressAndConfirm('Save reading', 'Yes, save it');
}

export async function saveCorrectiveAction(): Promise<void> {
  await pressControl('radio', 'Threw the food away');
  await pressButton('Save check');
  await screen.findByText('Beef chilli saved');
}
