import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../syncSlice';

type Props = { message?: string };

/** While offline, says what this screen cannot do. */
const ConnectionNotice = ({ message }: Props) => {
  const { t } = useTranslation();

  return useAppSelector(selectIsOffline) ? (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('sync.offline')}
      message={message ?? t('sync.editingNeedsConnection')}
    />
  ) : null;
};

export default ConnectionNotice;
