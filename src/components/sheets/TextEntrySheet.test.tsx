import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';
import '../../i18n';
import TextEntrySheet from './TextEntrySheet';

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

async function closeChangedSheet(onClose = jest.fn()) {
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <TextEntrySheet
        title="Add a note"
        label="Note"
        schema={z.string()}
        onSubmit={jest.fn()}
        onClose={onClose}
      />
    </SafeAreaInsetsContext>,
  );
  await userEvent.paste(screen.getByLabelText('Note'), 'Door left open');
  await pressButton('Close');
}

it('asks about unsaved text without a second Modal', async () => {
  await closeChangedSheet();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('restores the text when the user keeps editing', async () => {
  await closeChangedSheet();

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Door left open');
});

it('asks again after the user has kept editing', async () => {
  await closeChangedSheet();
  await pressButton('Keep editing');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes when the user discards the text', async () => {
  const onClose = jest.fn();
  await closeChangedSheet(onClose);

  await pressButton(/^Discard/);

  expect(onClose).toHaveBeenCalledTimes(1);
});
