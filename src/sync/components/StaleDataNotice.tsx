import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../syncSlice';
import ConnectionNotice from './ConnectionNotice';

type Props = {
  error: unknown;
  errorMessage: string;
  offlineMessage: string;
  onRetry: () => void;
};

/** Describes why a screen still shows earlier data. Renders nothing while online and without `error`. */
const StaleDataNotice = ({
  error,
  errorMessage,
  offlineMessage,
  onRetry,
}: Props) => {
  const isOffline = useAppSelector(selectIsOffline);

  return error && !isOffline ? (
    <Notice
      tone="fail"
      icon="alert-circle-outline"
      message={errorMessage}
      onPress={onRetry}
    />
  ) : (
    <ConnectionNotice message={offlineMessage} />
  );
};

export default StaleDataNotice;
