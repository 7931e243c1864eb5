import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './userActions';

/**
 * Presses a button that opens a confirmation, then presses `answerLabel` in it.
 * `pressButton` would deadlock, because it awaits the handler that awaits the answer.
 */
export async function pressAndConfirm(
  buttonLabel: string,
  answerLabel: string,
): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: buttonLabel }));
  await pressButton(answerLabel);
}
