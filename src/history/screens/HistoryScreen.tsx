import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';

const HistoryScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('tabs.History')} />
    </Screen>
  );
};

export default HistoryScreen;
