import { StackActions } from '@react-navigation/native';
import { type CheckInstance, isScheduled } from '@trivet/domain';
import { useState } from 'react';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import { useAppDispatch } from '../../store/hooks';
import type { MainScreenProps } from '../../types/navigation';
import CheckPane from '../components/CheckPane';
import { removeFormDraft } from '../drafts/formDraftThunks';

const RecordCheckScreen = ({
  navigation,
  route,
}: MainScreenProps<'RecordCheck'>) => {
  const { instance } = route.params;
  const dispatch = useAppDispatch();
  const [isDirty, setIsDirty] = useState(false);
  const { skipPrompt } = useDiscardPrompt(isDirty, () =>
    dispatch(removeFormDraft(instance.id)),
  );

  const finishCheck = (nextInstance: CheckInstance | null) => {
    if (nextInstance) {
      navigation.setParams({ instance: nextInstance });
      return;
    }
    skipPrompt();
    if (isScheduled(instance)) {
      // `target` removes this screen even when a reminder has opened another above it.
      navigation.dispatch(({ key }) => ({
        ...StackActions.pop(),
        target: key,
      }));
    } else {
      // Also closes the screens that set up the ad-hoc check.
      navigation.popToTop();
    }
  };

  return (
    <CheckPane
      {...route.params}
      onFinish={finishCheck}
      onDirtyChange={setIsDirty}
      onBack={navigation.goBack}
    />
  );
};

export default RecordCheckScreen;
