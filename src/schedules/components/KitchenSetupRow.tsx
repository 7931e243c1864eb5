import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../auth/useCurrentUser';
import MenuRow from '../../components/MenuRow';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { spacing } from '../../theme';

type Props = { site: Site };

const KitchenSetupRow = ({ site }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  return usePermission('manageTemplates') ? (
    <View style={styles.container}>
      <MenuRow
        icon="flash-outline"
        title={t('schedules.setup.title')}
        subtitle={t('schedules.setup.openHint')}
        onPress={() => navigation.navigate('KitchenSetup', { site })}
      />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  container: { marginTop: spacing.xxl },
});

export default KitchenSetupRow;
