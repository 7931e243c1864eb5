import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Check } from '../../checks/Check';
import AppText from '../../components/AppText';
import Stack from '../../components/layout/Stack';
import ProgressBar from '../../components/ProgressBar';
import { colors, LIMITED_FONT_SCALE, typography } from '../../theme';

type Props = { checks: Check[] };

const DayProgress = ({ checks }: Props) => {
  const { t } = useTranslation();
  const totalCount = checks.length;
  const doneCount = checks.filter(
    check => check.instance.outcome !== null,
  ).length;

  return (
    <Stack>
      <AppText
        variant="display"
        color={colors.inverseText}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t('today.progressCount', { doneCount, totalCount })}{' '}
        <AppText
          variant="bodyStrong"
          color={colors.inverseText}
          style={styles.label}
        >
          {t('today.progressLabel')}
        </AppText>
      </AppText>
      <ProgressBar
        label={t('today.progressLabel')}
        progress={doneCount / totalCount}
        color={colors.inverseText}
        trackColor={colors.inverseTrack}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  label: { letterSpacing: 0, lineHeight: typography.display.lineHeight },
});

export default DayProgress;
