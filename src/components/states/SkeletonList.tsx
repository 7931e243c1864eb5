import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, sizes, spacing } from '../../theme';
import Stack from '../layout/Stack';

type Props = { rowCount?: number };

/** A placeholder for a list of work cards or menu rows while it loads. */
const SkeletonList = ({ rowCount = 5 }: Props) => {
  const { t } = useTranslation();

  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[commonStyles.card, commonStyles.row, styles.row]}
        >
          <View style={styles.tile} />
          <Stack style={commonStyles.fill}>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.subtitle]} />
          </Stack>
        </View>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  line: { height: 12, borderRadius: radii.round },
  title: { width: '60%', backgroundColor: colors.border },
  subtitle: { width: '40%', backgroundColor: colors.control },
});

export default SkeletonList;
