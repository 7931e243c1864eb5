import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../i18n/formatters';
import { commonStyles, spacing, useLayout } from '../../theme';
import AppText from '../AppText';
import type { IconName } from '../Icon';
import IconButton from '../IconButton';
import IconTile from '../IconTile';
import TitleBlock from '../TitleBlock';

type Props = {
  icon: IconName;
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

/** Sets a small whole number without the keyboard. */
const Stepper = ({ icon, label, value, minimum, maximum, onChange }: Props) => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();

  return (
    <View style={[commonStyles.inputBox, styles.row]}>
      {!hasLargeText && <IconTile icon={icon} />}
      <TitleBlock title={label} />
      <IconButton
        icon="remove"
        label={joinLabels(t('common.decrease'), label)}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="title"
        aria-label={joinLabels(label, String(value))}
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={joinLabels(t('common.increase'), label)}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  value: { minWidth: 28, textAlign: 'center' },
});

export default Stepper;
