import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { durations, useReducedMotion } from '../theme';

/** Returns a translation that runs from `initialOffset` to 0 when the component mounts. */
export function useEntranceOffset(initialOffset: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(initialOffset));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : durations.standard;
    Animated.timing(offset, {
      toValue: 0,
      duration,
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, offset]);

  return offset;
}
