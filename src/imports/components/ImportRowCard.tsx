import type { ImportColumn, ImportRow } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import TitleBlock from '../../components/TitleBlock';
import { describeFieldError } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/formatters';
import { commonStyles, sizes, spacing, tones } from '../../theme';

const STATUS_TILES = {
  refused: { tone: 'fail', icon: 'alert-circle-outline' },
  created: { tone: 'pass', icon: 'add-circle-outline' },
  updated: { tone: 'info', icon: 'create-outline' },
  skipped: { tone: 'warning', icon: 'remove-circle-outline' },
  unchanged: { tone: 'neutral', icon: 'checkmark-circle-outline' },
} as const;

type Props = { row: ImportRow };

const ImportRowCard = ({ row }: Props) => {
  const { t } = useTranslation();

  // A new row's title already shows its name and identifier.
  const listedChanges =
    row.status === 'created'
      ? row.changes.filter(
          ({ column }) => !['name', 'reference'].includes(column),
        )
      : row.changes;

  const describeCell = (column: ImportColumn, value: string) => {
    const columnName = t(`imports.columns.${column}`);
    return value
      ? t('imports.cell', { column: columnName, value })
      : columnName;
  };

  return (
    <Card style={styles.card}>
      <View style={commonStyles.row}>
        <IconTile {...STATUS_TILES[row.status]} />
        <TitleBlock
          title={row.name || t('imports.noName')}
          subtitle={joinDetails(
            t('imports.row', { rowNumber: row.rowNumber }),
            row.identifier,
          )}
        />
      </View>
      {row.issues.map(({ column, code, value }) => (
        <View key={column + value} style={styles.detail}>
          <AppText variant="label" color={tones.fail.text} numberOfLines={3}>
            {describeCell(column, value)}
          </AppText>
          <AppText variant="detail">{describeFieldError(code)}</AppText>
        </View>
      ))}
      {listedChanges.map(({ column, before, after }) => (
        <AppText key={column} variant="detail" style={styles.detail}>
          {describeCell(
            column,
            before ? t('imports.change', { before, after }) : after,
          )}
        </AppText>
      ))}
      {row.skipReason && (
        <AppText variant="detail" style={styles.detail}>
          {t(`imports.skipReasons.${row.skipReason}`)}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  detail: { marginLeft: sizes.iconTile + spacing.md },
});

export default ImportRowCard;
