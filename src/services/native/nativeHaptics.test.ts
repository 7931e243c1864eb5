import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from './nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['playTick', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
  ['playWarning', 'notificationWarning'],
])('%s triggers %s', (methodName, feedbackType) => {
  nativeHaptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
