import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import Button, { type ButtonAction } from '../../components/Button';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';

type Props = { site: Site; onCreate: () => void };

const NoSchedules = ({ site, onCreate }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canSetUp = usePermission('manageTemplates');
  const createAction = { label: t('schedules.create'), onPress: onCreate };
  const setupAction: ButtonAction = {
    label: t('schedules.setup.title'),
    icon: 'flash-outline',
    onPress: () => navigation.navigate('KitchenSetup', { site }),
  };

  return (
    <EmptyState
      icon="calendar-outline"
      title={t('schedules.emptyTitle')}
      message={t('schedules.emptyMessage')}
      action={canSetUp ? setupAction : createAction}
    >
      {canSetUp && <Button variant="link" {...createAction} />}
    </EmptyState>
  );
};

export default NoSchedules;
