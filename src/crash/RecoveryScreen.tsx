import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../components/layout/Screen';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import EmptyState from '../components/states/EmptyState';
import { useAnnouncement } from '../components/useAnnouncement';

type Props = { onRestart: () => void };

const RecoveryScreen = ({ onRestart }: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(t('recovery.title'));

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={{ paddingTop: insets.top }}>
        <EmptyState
          icon="construct-outline"
          title={t('recovery.title')}
          message={t('recovery.message')}
          action={{
            label: t('recovery.restart'),
            icon: 'refresh',
            onPress: onRestart,
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default RecoveryScreen;
