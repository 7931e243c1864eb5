import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../Haptics';

export const nativeHaptics: Haptics = {
  playTick: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
  playWarning: () => trigger('notificationWarning'),
};
