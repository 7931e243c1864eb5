import {
  type CheckRecord,
  formatLimit,
  formatTemperature,
  getCoolingLimits,
  listCoolingStages,
  type TemplateVersion,
} from '@trivet/domain';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { getBadge } from '../../checks/checkBadges';
import { describeDuration } from '../../checks/describeCoolingFailure';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Stack from '../../components/layout/Stack';
import { describeLimits, joinDetails, joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, LIMITED_FONT_SCALE, tones } from '../../theme';

type Props = {
  record: CheckRecord;
  template: TemplateVersion | undefined;
  failsNewerLimits: boolean;
};

function describeItemResults({ itemResults, outcome }: CheckRecord): string {
  const count = itemResults.filter(({ result }) => result === outcome).length;
  return t(
    outcome === 'fail' ? 'correctiveAction.failedItems' : 'records.passedItems',
    { count },
  );
}

function describeRequirement(template: TemplateVersion): string {
  if (template.type === 'temperature') {
    return t('recording.shouldBe', { limits: describeLimits(template) });
  }
  if (template.type === 'passfail') {
    return template.name;
  }
  return joinLabels(
    ...listCoolingStages(getCoolingLimits(template)).map(stage =>
      t('cooling.start.planStage', {
        limit: formatLimit(stage.limitC),
        duration: describeDuration(stage.durationMins),
      }),
    ),
  );
}

function getRecordBadge({ record, failsNewerLimits }: Props) {
  if (record.voidedAt !== null) {
    return getBadge('voided');
  }
  return getBadge(
    record.outcome === 'pass' && failsNewerLimits ? 'review' : record.outcome,
  );
}

const RecordHeadline = (props: Props) => {
  const { record, template } = props;
  const badge = getRecordBadge(props);
  const valueC = record.valueC ?? record.coolingReadings.at(-1)?.valueC;

  return (
    <Stack gap="xs">
      <View style={[commonStyles.wrappingRow, styles.row]}>
        <AppText
          variant="headline"
          color={tones[badge.tone].text}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={[
            commonStyles.shrink,
            valueC !== undefined && styles.temperature,
            record.voidedAt !== null && styles.voided,
          ]}
        >
          {valueC === undefined
            ? (record.skipReason ?? describeItemResults(record))
            : formatTemperature(valueC)}
        </AppText>
        <Badge {...badge} />
      </View>
      <AppText variant="detail" color={colors.secondaryText}>
        {template
          ? joinDetails(
              describeRequirement(template),
              t('records.version', { version: template.version }),
            )
          : t('records.customCheck')}
      </AppText>
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  temperature: { fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  voided: { textDecorationLine: 'line-through' },
});

export default RecordHeadline;
