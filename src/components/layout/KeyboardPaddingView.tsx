import { useState, useSyncExternalStore } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewProps,
} from 'react-native';

type Props = ViewProps & { keyboardVerticalOffset?: number };

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function getKeyboardTop(): number {
  return Keyboard.metrics()?.screenY ?? Infinity;
}

/**
 * Android emits no event when focus moves to an input of a new screen or sheet,
 * so `KeyboardAvoidingView` misses a keyboard that was open before it mounted.
 */
const AndroidKeyboardPaddingView = ({
  keyboardVerticalOffset = 0,
  style,
  ...viewProps
}: Props) => {
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
  const [viewBottom, setViewBottom] = useState(0);
  const overlap = viewBottom + keyboardVerticalOffset - keyboardTop;

  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewBottom(layout.y + layout.height)
      }
      style={[style, { paddingBottom: Math.max(overlap, 0) }]}
    />
  );
};

/** Pads its bottom by the height that the keyboard covers. Its parent must start at the top of the window. */
const KeyboardPaddingView = (props: Props) =>
  Platform.OS === 'android' ? (
    <AndroidKeyboardPaddingView {...props} />
  ) : (
    <KeyboardAvoidingView {...props} behavior="padding" />
  );

export default KeyboardPaddingView;
