import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, commonStyles } from '../../theme';
import KeyboardPaddingView from './KeyboardPaddingView';

type Props = {
  children: ReactNode;
  backgroundColor?: string;
};

/** The root of a screen or pane. The header applies the top inset, and the last child the bottom one. */
const Screen = ({ children, backgroundColor = colors.page }: Props) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardPaddingView
      // The keyboard covers the bottom inset, so that padding can slide beneath it.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        commonStyles.fill,
        {
          backgroundColor,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardPaddingView>
  );
};

export default Screen;
