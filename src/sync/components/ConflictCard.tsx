import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { colors } from '../../theme';
import type { Conflict } from '../conflictSelectors';
import RecordSummary from './RecordSummary';

type Props = { conflict: Conflict };

const ConflictCard = ({ conflict: { check, timezone } }: Props) => {
  const { t } = useTranslation();

  return (
    <Card>
      {check.records.map(record => (
        <RecordSummary
          key={record.id}
          check={check}
          record={record}
          timezone={timezone}
        />
      ))}
      <AppText variant="detail" color={colors.secondaryText}>
        {t('sync.sheet.conflict')}
      </AppText>
    </Card>
  );
};

export default ConflictCard;
