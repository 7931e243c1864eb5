import { type ReactNode, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BrandGradient from '../../components/brand/BrandGradient';
import LightStatusBar from '../../components/brand/LightStatusBar';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import { colors, commonStyles, radii, spacing, useLayout } from '../../theme';
import BrandMark from './BrandMark';

type Props = { children: ReactNode };

/** The brand over a white panel, which is a bottom sheet on a phone and a centred card on a tablet. */
const SignInLayout = ({ children }: Props) => {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const scrollView = useRef<ScrollView>(null);

  const keepFormAboveKeyboard = () => {
    if (Keyboard.isVisible()) {
      scrollView.current?.scrollToEnd();
    }
  };

  return (
    <Screen backgroundColor={colors.surface}>
      <LightStatusBar />
      <BrandGradient />
      <ScrollView
        ref={scrollView}
        onLayout={keepFormAboveKeyboard}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <View style={!isTablet && styles.content}>
          <BrandMark />
        </View>
        <Stack
          gap="md"
          style={[
            commonStyles.narrowColumn,
            styles.panel,
            isTablet
              ? styles.card
              : { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {children}
        </Stack>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  panel: {
    padding: spacing.xxl,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  card: {
    marginBottom: spacing.xxl * 2,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
  },
});

export default SignInLayout;
