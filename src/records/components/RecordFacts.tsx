import {
  type CheckInstance,
  type CheckRecord,
  getRecorderName,
  isScheduled,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DetailRow from '../../components/DetailRow';
import Stack from '../../components/layout/Stack';
import { colors, radii, spacing } from '../../theme';
import { formatTimeOnDate } from '../formatTimes';

type Props = { record: CheckRecord; instance: CheckInstance; timezone: string };

const RecordFacts = ({ record, instance, timezone }: Props) => {
  const { t } = useTranslation();
  const formatTime = (instant: string) =>
    formatTimeOnDate(instant, instance.localDate, timezone);

  const facts = [
    ['adhocReason', instance.adhocReason],
    ['location', instance.location],
    ['dishOrSupplier', record.dishOrSupplier],
    ['recordedBy', getRecorderName(record)],
    ['signedInAs', record.teamMemberName && record.userName],
    [
      'uploadedBy',
      record.uploadedBy !== record.userId && record.uploadedByName,
    ],
    ['dueAt', isScheduled(instance) && formatTime(instance.dueAt)],
    ['deviceTime', formatTime(record.deviceTime)],
    ['serverTime', record.serverTime && formatTime(record.serverTime)],
    ['probe', record.probe],
    ['note', record.note],
  ] as const;

  return (
    <Stack style={styles.panel}>
      {facts.map(([field, value]) =>
        value ? (
          <DetailRow
            key={field}
            label={t(`records.fields.${field}`)}
            value={value}
          />
        ) : null,
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});

export default RecordFacts;
