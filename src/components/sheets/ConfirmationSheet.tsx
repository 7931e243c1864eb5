import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from './Sheet';
import SheetScrollView from './SheetScrollView';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Props = Confirmation & { onResult: (isConfirmed: boolean) => void };

export const ConfirmationContent = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: Props) => {
  const { t } = useTranslation();

  return (
    <SheetScrollView>
      <AppText color={colors.secondaryText} style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onResult(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => onResult(false)}
      />
    </SheetScrollView>
  );
};

const ConfirmationSheet = (props: Props) => (
  <Sheet title={props.title} onClose={() => props.onResult(false)}>
    <ConfirmationContent {...props} />
  </Sheet>
);

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});

export default ConfirmationSheet;
