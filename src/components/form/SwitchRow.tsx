import { StyleSheet, Switch, View } from 'react-native';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, spacing } from '../../theme';
import TitleBlock from '../TitleBlock';
import Touchable from '../Touchable';

type Props = {
  label: string;
  description?: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
};

/** The whole row is the control, so the switch only displays the value. */
const SwitchRow = ({ label, description, value = false, onChange }: Props) => (
  <Touchable
    role="switch"
    aria-label={joinLabels(label, description)}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={[commonStyles.inputBox, styles.row]}
  >
    <TitleBlock title={label} subtitle={description} />
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        thumbColor={colors.surface}
        trackColor={{ true: colors.accent, false: colors.controlBorder }}
      />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md },
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
