import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../auth/useCurrentUser';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import NoSchedules from '../../schedules/components/NoSchedules';
import { useAppSelector } from '../../store/hooks';
import { selectTemplates } from '../../sync/cache/cacheSelectors';
import SetupSteps from './SetupSteps';

type Props = { site: Site };

/** Today at a site that has no schedules. */
const SetupGuide = ({ site }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canSchedule = usePermission('manageSchedules');
  const canManageTemplates = usePermission('manageTemplates');
  const hasTemplate = useAppSelector(selectTemplates).some(
    ({ status }) => status === 'published',
  );
  const openScheduleEditor = () => navigation.navigate('NewSchedule', { site });

  if (!canSchedule) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('schedules.emptyTitle')}
        message={t('today.setup.unscheduledMessage')}
      />
    );
  }
  if (!canManageTemplates) {
    return <NoSchedules site={site} onCreate={openScheduleEditor} />;
  }
  return (
    <View>
      <EmptyState
        icon="restaurant-outline"
        title={t('today.setup.kitchen.title')}
        message={t('today.setup.kitchen.message')}
        action={{
          label: t('schedules.setup.title'),
          icon: 'flash-outline',
          onPress: () => navigation.navigate('KitchenSetup', { site }),
        }}
      />
      <SetupSteps
        title={t('today.setup.manualSteps')}
        currentStep={hasTemplate ? 'schedule' : 'template'}
        onPress={
          hasTemplate
            ? openScheduleEditor
            : () => navigation.navigate('NewTemplate')
        }
      />
    </View>
  );
};

export default SetupGuide;
