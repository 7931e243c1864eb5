import type { Totals } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, spacing, tones } from '../../theme';
import { DEFAULT_CHOICES, type StatusChoice } from '../useHistoryFilters';

const TILES = [
  { status: 'completed', color: colors.text },
  { status: 'missed', color: tones.fail.text },
  { status: 'overdue', color: tones.warning.text },
  { status: 'failed', color: tones.fail.text },
] as const;

type Props = {
  totals: Totals;
  selectedStatus: StatusChoice;
  onChange: (status: StatusChoice) => void;
};

/** Each tile switches the list to the checks that it counts, and back. */
const TotalTiles = ({ totals, selectedStatus, onChange }: Props) => {
  const { t } = useTranslation();

  return (
    <View style={commonStyles.wrappingRow}>
      {TILES.map(({ status, color }) => {
        const count = totals[`${status}Count`];
        const label = t(`history.statuses.${status}`);
        const isSelected = status === selectedStatus;
        return (
          <Touchable
            key={status}
            aria-label={joinLabels(label, String(count))}
            aria-selected={isSelected}
            onPress={() =>
              onChange(isSelected ? DEFAULT_CHOICES.status : status)
            }
            style={[
              commonStyles.card,
              styles.tile,
              isSelected && commonStyles.selected,
            ]}
          >
            <AppText variant="title" color={count > 0 ? color : colors.text}>
              {count.toLocaleString('en-GB')}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
});

export default TotalTiles;
