import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, sizes, spacing } from '../../theme';

type Props = {
  text: string;
  isReordering: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onMove: (offset: number) => void;
  onRemove: () => void;
};

const EntryRow = ({
  text,
  isReordering,
  isFirst,
  isLast,
  onEdit,
  onMove,
  onRemove,
}: Props) => {
  const { t } = useTranslation();

  return (
    <View style={[commonStyles.inputBox, styles.row]}>
      <Touchable
        aria-label={joinLabels(t('templates.detail.edit'), text)}
        onPress={() => onEdit()}
        style={styles.text}
      >
        <AppText>{text}</AppText>
      </Touchable>
      {isReordering ? (
        <>
          <IconButton
            icon="arrow-up"
            label={joinLabels(t('templates.editor.moveUp'), text)}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={joinLabels(t('templates.editor.moveDown'), text)}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </>
      ) : (
        <IconButton
          icon="trash-outline"
          label={joinLabels(t('templates.editor.remove'), text)}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  removeButton: { backgroundColor: colors.transparent },
});

export default EntryRow;
