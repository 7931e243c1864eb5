import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';

const EmptyOverview = () => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const addSiteAction = {
    label: t('overview.empty.action'),
    icon: 'add',
    onPress: () => navigation.navigate('SiteEditor'),
  } as const;

  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('overview.empty.title')}
      message={t('overview.empty.message')}
      action={usePermission('manageSites') ? addSiteAction : undefined}
    />
  );
};

export default EmptyOverview;
