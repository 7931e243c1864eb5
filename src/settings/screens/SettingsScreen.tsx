import { useTranslation } from 'react-i18next';
import { signOutUser } from '../../auth/sessionThunks';
import { useCurrentUser } from '../../auth/useCurrentUser';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import MenuRow from '../../components/MenuRow';
import { useConfirmation } from '../../context/ConfirmationContext';
import { selectOpenDrafts } from '../../cooling/coolingSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueueEntries } from '../../sync/queue/queueSelectors';
import type { MainScreenProps } from '../../types/navigation';
import ReminderCard from '../components/ReminderCard';
import SyncCard from '../components/SyncCard';

const SettingsScreen = ({ navigation }: MainScreenProps<'Settings'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const user = useCurrentUser();
  const unsyncedCount = useAppSelector(
    state => selectQueueEntries(state).length,
  );
  const batchCount = useAppSelector(state => selectOpenDrafts(state).length);

  const confirmSignOut = async () => {
    const message =
      unsyncedCount > 0
        ? t('settings.signOutUnsynced', { count: unsyncedCount })
        : t('settings.signOutMessage');
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message:
        batchCount > 0
          ? `${t('cooling.signOutWarning', { count: batchCount })}\n\n${message}`
          : message,
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOutUser());
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <ReminderCard />
        <SyncCard />
        <MenuRow
          isDestructive
          icon="log-out-outline"
          title={t('settings.signOut')}
          subtitle={user.email}
          onPress={confirmSignOut}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default SettingsScreen;
