import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { formatRecentTime } from '../../i18n/formatters';
import { useNow } from '../../sync/useNow';
import type { DraftEvent } from '../useRecordForm';

type Props = DraftEvent & { timezone: string };

const DraftNotice = ({ kind, enteredAt, timezone }: Props) => {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Notice
      tone="info"
      icon="refresh-outline"
      message={t(`recording.draft.${kind}`, {
        time: formatRecentTime(enteredAt, now, timezone),
      })}
    />
  );
};

export default DraftNotice;
