import type { ScheduleCopyResult } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import EmptyState from '../../components/states/EmptyState';
import { commonStyles, spacing } from '../../theme';

type Props = { result: ScheduleCopyResult; siteCount: number };

const CopyResult = ({ result, siteCount }: Props) => {
  const { t } = useTranslation();
  const countNames = (['unchangedCount', 'updatedSiteCount'] as const).filter(
    name => result[name] > 0,
  );

  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="pass"
      title={t('schedules.copy.doneTitle', { count: result.createdCount })}
      message={t('schedules.copy.doneMessage', { count: siteCount })}
    >
      {countNames.length > 0 && (
        <Card style={[commonStyles.narrowColumn, styles.counts]}>
          {countNames.map(name => (
            <DetailRow
              key={name}
              label={t(`schedules.copy.${name}`)}
              value={String(result[name])}
            />
          ))}
        </Card>
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  counts: { marginTop: spacing.md },
});

export default CopyResult;
