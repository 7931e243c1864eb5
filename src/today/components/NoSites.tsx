import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../auth/useCurrentUser';
import Button from '../../components/Button';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import SetupSteps from './SetupSteps';

const NoSites = () => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const openSiteEditor = () => navigation.navigate('SiteEditor');

  return usePermission('manageSites') ? (
    <View>
      <EmptyState
        icon="school-outline"
        title={t('today.setup.site.title')}
        message={t('today.setup.site.message')}
        action={{
          label: t('today.setup.site.action'),
          icon: 'add',
          onPress: openSiteEditor,
        }}
      >
        <Button
          variant="link"
          label={t('imports.sites.title')}
          onPress={() => navigation.navigate('CsvImport', { kind: 'sites' })}
        />
      </EmptyState>
      <SetupSteps currentStep="site" onPress={openSiteEditor} />
    </View>
  ) : (
    <EmptyState
      icon="school-outline"
      title={t('today.setup.site.title')}
      message={t('today.setup.unassignedMessage')}
    />
  );
};

export default NoSites;
