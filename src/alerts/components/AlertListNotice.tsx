import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import type { AlertListState } from '../useAlertList';

type Props = { list: AlertListState };

/** Says why the list holds only the device's alerts. */
const AlertListNotice = ({ list }: Props) => {
  const { t } = useTranslation();

  return list.error ? (
    <Notice
      tone="fail"
      icon="alert-circle-outline"
      title={t('alerts.loadFailed.title')}
      message={t('alerts.loadFailed.message')}
      onPress={list.refreshList}
    />
  ) : (
    <ConnectionNotice message={t('alerts.offline')} />
  );
};

export default AlertListNotice;
