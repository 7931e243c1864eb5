import type { CheckInstance } from '@trivet/domain';
import { useState } from 'react';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import type { MainScreenProps } from '../../types/navigation';
import CheckPane from '../components/CheckPane';

const RecordCheckScreen = ({
  navigation,
  route,
}: MainScreenProps<'RecordCheck'>) => {
  const [isDirty, setIsDirty] = useState(false);
  const { skipPrompt } = useDiscardPrompt(isDirty);

  const finishCheck = (nextInstance: CheckInstance | null) => {
    if (nextInstance) {
      navigation.setParams({ instance: nextInstance });
    } else {
      skipPrompt();
      navigation.goBack();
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
