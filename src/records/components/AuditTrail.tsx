import type { AuditEntry } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import { joinDetails } from '../../i18n/formatters';
import { describeAuditEntry } from '../describeAuditEntry';
import { formatDateAndTime } from '../formatTimes';
import AuditEventRow from './AuditEventRow';
import UnloadedSection from './UnloadedSection';

type Props = {
  /** Oldest first; undefined until loaded. */
  entries: AuditEntry[] | undefined;
  timezone: string;
  error: unknown;
  onRetry: () => void;
};

const AuditTrail = ({ entries, timezone, error, onRetry }: Props) => {
  const { t } = useTranslation();
  const rows = entries
    ?.flatMap(entry =>
      describeAuditEntry(entry).map(event => ({ entry, event })),
    )
    .reverse();

  return (
    <Card title={t('records.audit.title')}>
      {rows?.map(({ entry, event }, index) => (
        <AuditEventRow
          key={`${entry.id}:${event.title}`}
          {...event}
          attribution={joinDetails(
            entry.userName,
            formatDateAndTime(entry.at, timezone),
          )}
          isLast={index === rows.length - 1}
        />
      )) ?? (
        <UnloadedSection
          error={error}
          offlineMessage={t('records.audit.needsConnection')}
          onRetry={onRetry}
        />
      )}
    </Card>
  );
};

export default AuditTrail;
