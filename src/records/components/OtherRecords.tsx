import { useTranslation } from 'react-i18next';
import { openRecordScreen } from '../../checks/useCheckSelection';
import Button from '../../components/Button';
import Stack from '../../components/layout/Stack';
import MenuRow from '../../components/MenuRow';
import SectionTitle from '../../components/SectionTitle';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { LinkedRecord } from '../recordSelectors';
import RecordCard from './RecordCard';

type Props = { record: LinkedRecord; timezone: string };

/** The check's conflicting and voided records, and for a re-check the fail that it follows. */
const OtherRecords = ({
  record: { instance, otherRecords },
  timezone,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { recheckOfRecordId } = instance;

  return (
    <>
      {otherRecords.length > 0 && (
        <Stack>
          <SectionTitle title={t('records.otherRecords')} />
          {otherRecords.map(other => (
            <RecordCard
              key={other.id}
              record={other}
              instance={instance}
              timezone={timezone}
            >
              <Button
                variant="secondary"
                label={t('records.openRecord')}
                onPress={() => openRecordScreen(navigation, other.id)}
              />
            </RecordCard>
          ))}
        </Stack>
      )}
      {recheckOfRecordId !== null && (
        <MenuRow
          icon="return-up-back-outline"
          title={t('records.recheckOf.title')}
          subtitle={t('records.recheckOf.subtitle')}
          onPress={() => openRecordScreen(navigation, recheckOfRecordId)}
        />
      )}
    </>
  );
};

export default OtherRecords;
