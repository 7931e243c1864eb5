import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Stack from '../../components/layout/Stack';
import { commonStyles, spacing, tones } from '../../theme';
import type { ContentChange } from '../contentChanges';

const CHANGE_ICONS = {
  changed: { name: 'swap-horizontal', color: tones.info.text },
  added: { name: 'add-circle', color: tones.pass.text },
  removed: { name: 'remove-circle', color: tones.fail.text },
} as const;

type Props = { changes: ContentChange[] };

const ChangeList = ({ changes }: Props) => (
  <Stack>
    {changes.map(({ kind, description }) => (
      <View key={description} style={styles.change}>
        <Icon {...CHANGE_ICONS[kind]} />
        <AppText style={commonStyles.fill}>{description}</AppText>
      </View>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  change: { flexDirection: 'row', gap: spacing.sm },
});

export default ChangeList;
