import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, sizes, useLayout } from '../../theme';

type Props = {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  /** Shown beside the list while there is no detail. Without it the list takes the whole width. */
  placeholder: ReactNode;
};

/**
 * Shows list and detail side by side in a wide window. In a narrow one an open
 * detail takes the whole width and stays mounted, so rotation keeps its form.
 */
const SplitView = ({ list, detail, placeholder }: Props) => {
  const { isSplitView } = useLayout();
  const secondPane = detail || (isSplitView && placeholder);
  const sharedListStyle = isSplitView ? styles.listPane : styles.hidden;

  return (
    <View style={styles.panes}>
      <View style={secondPane ? sharedListStyle : commonStyles.fill}>
        {list}
      </View>
      {secondPane ? <View style={commonStyles.fill}>{secondPane}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  listPane: {
    width: sizes.listPane,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  hidden: { display: 'none' },
});

export default SplitView;
