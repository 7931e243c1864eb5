import type { MainScreenProps } from '../../types/navigation';
import RecordPane from '../components/RecordPane';

const RecordDetailScreen = ({
  navigation,
  route,
}: MainScreenProps<'RecordDetail'>) => {
  const { recordId } = route.params;

  return (
    <RecordPane key={recordId} recordId={recordId} onBack={navigation.goBack} />
  );
};

export default RecordDetailScreen;
