import ErrorState from '../../components/states/ErrorState';
import SkeletonList from '../../components/states/SkeletonList';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestSync } from '../syncTriggers';

type Props = { offlineMessage: string };

/** Stands in for data that the device has not pulled yet. */
const AwaitingSync = ({ offlineMessage }: Props) => {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.sync.failure);

  return failure ? (
    <ErrorState
      error={failure}
      offlineMessage={offlineMessage}
      onRetry={() => dispatch(requestSync())}
    />
  ) : (
    <SkeletonList />
  );
};

export default AwaitingSync;
