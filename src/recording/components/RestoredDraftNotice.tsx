import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { formatRecentTime } from '../../i18n/formatters';
import { useNow } from '../../sync/useNow';
import type { FormDraft } from '../drafts/formDraftsSlice';

type Props = {
  draft: FormDraft;
  timezone: string;
};

const RestoredDraftNotice = ({ draft, timezone }: Props) => {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Notice
      tone="info"
      icon="refresh-outline"
      message={t('recording.restored', {
        time: formatRecentTime(draft.startedAt, now, timezone),
      })}
    />
  );
};

export default RestoredDraftNotice;
