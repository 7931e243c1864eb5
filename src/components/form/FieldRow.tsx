import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Stack from '../layout/Stack';
import { colors, commonStyles, spacing, useLayout } from '../../theme';

type Props = { hint?: string; children: ReactNode };

/** Puts fields side by side, or one under another when the text is large. */
const FieldRow = ({ hint, children }: Props) => {
  const { hasLargeText } = useLayout();

  return (
    <Stack>
      <View style={[styles.fields, !hasLargeText && styles.horizontal]}>
        {Children.map(children, field => (
          <View style={!hasLargeText && commonStyles.fill}>{field}</View>
        ))}
      </View>
      {hint !== undefined && (
        <AppText variant="detail" color={colors.secondaryText}>
          {hint}
        </AppText>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  horizontal: { flexDirection: 'row' },
});

export default FieldRow;
