import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors, radii } from '../../theme';
import { COLUMN_NAMES, tableStyles } from './tableStyles';

/** Hidden from screen readers, because each row's label names its values. */
const KitchenTableHeader = () => {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={[tableStyles.row, styles.header]}>
      {COLUMN_NAMES.map(name => (
        <AppText
          key={name}
          variant="captionStrong"
          color={colors.secondaryText}
          style={[tableStyles[name], styles.title]}
        >
          {t(`overview.columns.${name}`)}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.inset,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  title: { textTransform: 'uppercase' },
});

export default KitchenTableHeader;
