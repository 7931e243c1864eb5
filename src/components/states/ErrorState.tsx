import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../api/apiFailure';
import { describeFailure } from '../../i18n/errorMessages';
import EmptyState from './EmptyState';

type Props = {
  error: unknown;
  onRetry: () => void;
  /** Describes why this screen needs a connection. */
  offlineMessage?: string;
};

const ErrorState = ({ error, onRetry, offlineMessage }: Props) => {
  const { t } = useTranslation();
  const action = {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: onRetry,
  } as const;

  return toApiFailure(error).code === 'unreachable' ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.offlineTitle')}
      message={offlineMessage ?? describeFailure(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="fail"
      title={t('common.errorTitle')}
      message={describeFailure(error)}
      action={action}
    />
  );
};

export default ErrorState;
