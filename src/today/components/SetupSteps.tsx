import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import TitleBlock from '../../components/TitleBlock';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
} from '../../theme';

const STEPS = ['site', 'template', 'schedule'] as const;
const MARKER_SIZE = 32;

type Props = {
  title?: string;
  currentStep: (typeof STEPS)[number];
  /** Starts the current step. */
  onPress: () => void;
};

/** Lists the steps before a new kitchen's first check. */
const SetupSteps = ({ title, currentStep, onPress }: Props) => {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(currentStep);

  return (
    <Card title={title} style={[commonStyles.narrowColumn, styles.card]}>
      {STEPS.map((step, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        const pendingTone = isCurrent ? tones.brand : tones.neutral;
        const tone = isDone ? tones.pass : pendingTone;
        const label = t(`today.setup.${step}.step`);
        const hint = t(
          isDone ? 'today.setup.stepDone' : `today.setup.${step}.hint`,
        );
        return (
          <Touchable
            key={step}
            aria-label={joinLabels(label, hint)}
            disabled={!isCurrent}
            onPress={() => onPress()}
            style={[commonStyles.row, !isDone && styles.step]}
          >
            <View style={[styles.marker, { backgroundColor: tone.tint }]}>
              {isDone ? (
                <Icon name="checkmark" color={tone.text} />
              ) : (
                <AppText
                  variant="label"
                  color={tone.text}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <TitleBlock
              title={label}
              subtitle={isDone ? undefined : hint}
              titleColor={isCurrent ? colors.primary : colors.secondaryText}
            />
            {isCurrent && <Icon name="chevron-forward" color={colors.accent} />}
          </Touchable>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  step: { minHeight: sizes.touchTarget },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default SetupSteps;
