import { getRecorderName } from '@trivet/domain';
import { getBadge } from '../../checks/checkBadges';
import Badge from '../../components/Badge';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../sync/localDataSelectors';
import type { MainScreenProps } from '../../types/navigation';

const RecordDetailScreen = ({
  navigation,
  route,
}: MainScreenProps<'RecordDetail'>) => {
  const record = useAppSelector(selectRecords).find(
    ({ id }) => id === route.params.recordId,
  );

  return (
    <Screen>
      <ScreenHeader
        title={record ? getRecorderName(record) : ''}
        trailing={record && <Badge {...getBadge(record.outcome)} />}
        onBack={navigation.goBack}
      />
    </Screen>
  );
};

export default RecordDetailScreen;
