import { ITEM_ANSWERS, type ItemAnswer } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon, { type IconName } from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import {
  colors,
  LIMITED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
} from '../../theme';

const ANSWER_STYLES: Record<
  ItemAnswer,
  { icon?: IconName; backgroundColor: string }
> = {
  pass: { icon: 'checkmark', backgroundColor: tones.pass.text },
  fail: { icon: 'close', backgroundColor: tones.fail.text },
  na: { backgroundColor: tones.neutral.text },
};

type Props = {
  item: string;
  value: ItemAnswer | null;
  onChange: (value: ItemAnswer) => void;
};

const ChecklistItem = ({ item, value, onChange }: Props) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{item}</AppText>
      <View role="radiogroup" style={styles.options}>
        {ITEM_ANSWERS.map(option => {
          const { icon, backgroundColor } = ANSWER_STYLES[option];
          const label = t(`checks.answers.${option}`);
          const isSelected = option === value;
          const color = isSelected ? colors.inverseText : tones.neutral.text;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={joinLabels(item, label)}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.option, isSelected && { backgroundColor }]}
            >
              {icon && <Icon name={icon} size={18} color={color} />}
              <AppText
                variant="bodyStrong"
                color={color}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14 },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
});

export default ChecklistItem;
