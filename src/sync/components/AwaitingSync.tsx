import PendingState from '../../components/states/PendingState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestSync } from '../syncTriggers';

type Props = { offlineMessage: string };

/** Replaces data that the device has not pulled yet. */
const AwaitingSync = ({ offlineMessage }: Props) => {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.sync.failure);

  return (
    <PendingState
      error={failure}
      offlineMessage={offlineMessage}
      onRetry={() => dispatch(requestSync())}
    />
  );
};

export default AwaitingSync;
