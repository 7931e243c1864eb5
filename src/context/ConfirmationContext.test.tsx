import { act, renderHookAsync } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '../i18n';
import { ConfirmationProvider, useConfirmation } from './ConfirmationContext';

const CONFIRMATION = { title: 'Save?', message: '', confirmLabel: 'Save' };

it('declines a request that a later one replaces', async () => {
  const { result } = await renderHookAsync(useConfirmation, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <ConfirmationProvider>{children}</ConfirmationProvider>
      </SafeAreaInsetsContext>
    ),
  });
  const onResult = jest.fn();
  const requestConfirmation = () =>
    act(async () => {
      result.current(CONFIRMATION).then(onResult);
    });
  await requestConfirmation();

  await requestConfirmation();

  expect(onResult.mock.calls).toEqual([[false]]);
});
