import { formatPercent, type SiteOverview, sumTotals } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCompletionTone } from '../../checks/completionTone';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import { joinLabels } from '../../i18n/formatters';
import {
  colors,
  commonStyles,
  spacing,
  type Tone,
  useLayout,
} from '../../theme';

const TILE_ICONS = {
  completed: 'checkmark-done-outline',
  missed: 'close-circle-outline',
  failed: 'warning-outline',
  silent: 'cloud-offline-outline',
} as const;

type TileName = keyof typeof TILE_ICONS;
type Tile = { name: TileName; value: string; tone: Tone };
type Props = { overviews: SiteOverview[] };

function buildCountTile(name: TileName, count: number, tone: Tone): Tile {
  return { name, value: String(count), tone: count > 0 ? tone : 'neutral' };
}

function buildTiles(overviews: SiteOverview[]): Tile[] {
  const { completionPercent, missedCount, failedCount } = sumTotals(
    overviews.map(({ totals }) => totals),
  );
  const silentSites = overviews.filter(({ isDeviceSilent }) => isDeviceSilent);

  return [
    {
      name: 'completed',
      value: formatPercent(completionPercent),
      tone: getCompletionTone(completionPercent),
    },
    buildCountTile('missed', missedCount, 'fail'),
    buildCountTile('failed', failedCount, 'fail'),
    buildCountTile('silent', silentSites.length, 'warning'),
  ];
}

const SummaryTiles = ({ overviews }: Props) => {
  const { t } = useTranslation();
  const { isSplitView, hasLargeText } = useLayout();

  return (
    <View style={styles.grid}>
      {buildTiles(overviews).map(({ name, value, tone }) => (
        <View
          key={name}
          accessible
          aria-label={joinLabels(t(`overview.tiles.${name}`), value)}
          style={[
            commonStyles.card,
            commonStyles.row,
            styles.tile,
            isSplitView && styles.largeTile,
            hasLargeText && styles.wideTile,
          ]}
        >
          <IconTile icon={TILE_ICONS[name]} tone={tone} />
          <View style={commonStyles.fill}>
            <AppText variant={isSplitView ? 'display' : 'title'}>
              {value}
            </AppText>
            <AppText variant="detail" color={colors.secondaryText}>
              {t(`overview.tiles.${name}`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    gap: spacing.sm,
    padding: 10,
    paddingRight: 0,
  },
  largeTile: { gap: spacing.md, padding: spacing.lg },
  wideTile: { flexBasis: 240 },
});

export default SummaryTiles;
