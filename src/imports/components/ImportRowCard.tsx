import type { ImportColumn, ImportRow, ImportRowStatus } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge, { type BadgeProps } from '../../components/Badge';
import Card from '../../components/Card';
import TitleBlock from '../../components/TitleBlock';
import { describeFieldError } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/formatters';
import { commonStyles, spacing, tones } from '../../theme';

const STATUS_BADGES: Record<ImportRowStatus, Omit<BadgeProps, 'label'>> = {
  refused: { tone: 'fail', icon: 'alert-circle' },
  created: { tone: 'pass', icon: 'add-circle' },
  updated: { tone: 'info', icon: 'create' },
  skipped: { tone: 'warning', icon: 'remove-circle' },
  unchanged: { tone: 'neutral', icon: 'checkmark-circle' },
};

type Props = { row: ImportRow };

const ImportRowCard = ({ row }: Props) => {
  const { t } = useTranslation();

  const describeCell = (column: ImportColumn, value: string) => {
    const columnName = t(`imports.columns.${column}`);
    return value
      ? t('imports.cell', { column: columnName, value })
      : columnName;
  };

  return (
    <Card style={styles.card}>
      <View style={commonStyles.row}>
        <TitleBlock
          title={row.name || t('imports.noName')}
          subtitle={joinDetails(
            t('imports.row', { rowNumber: row.rowNumber }),
            row.identifier,
          )}
        />
        <Badge
          {...STATUS_BADGES[row.status]}
          label={t(`imports.statuses.${row.status}`)}
        />
      </View>
      {row.issues.map(({ column, code, value }) => (
        <View key={column + value}>
          <AppText variant="label" color={tones.fail.text} numberOfLines={3}>
            {describeCell(column, value)}
          </AppText>
          <AppText variant="detail">{describeFieldError(code)}</AppText>
        </View>
      ))}
      {row.changes
        .filter(
          ({ after }) =>
            row.status === 'updated' ||
            ![row.name, row.identifier].includes(after),
        )
        .map(({ column, before, after }) => (
          <AppText key={column} variant="detail">
            {describeCell(
              column,
              before ? t('imports.change', { before, after }) : after,
            )}
          </AppText>
        ))}
      {row.skipReason && (
        <AppText variant="detail">
          {t(`imports.skipReasons.${row.skipReason}`)}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});

export default ImportRowCard;
