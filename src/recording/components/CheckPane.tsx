import { type CheckInstance, getLocalDate, type Site } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildBatchCheck, buildCheck, type Check } from '../../checks/Check';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import { useAnnouncement } from '../../components/useAnnouncement';
import CoolingPane from '../../cooling/components/CoolingPane';
import { selectOpenDraft } from '../../cooling/coolingSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectTemplateVersions } from '../../sync/cache/cacheSelectors';
import { useNow } from '../../sync/useNow';
import RecorderPrompt from '../../team/components/RecorderPrompt';
import { selectTodayChecks } from '../../today/todaySelectors';
import { findNextCheck } from '../nextCheck';
import type { PaneCallbacks } from '../paneCallbacks';
import RecordForm from './RecordForm';

type Props = PaneCallbacks & {
  /** As it was when opened, so that a sync cannot change the limits of an open form. */
  instance: CheckInstance;
  site: Site;
  /** The items of a custom pass/fail check. */
  customItems?: string[];
};

/** The form for `instance`, as a whole screen or as Today's detail pane. */
const CheckPane = ({
  instance,
  site,
  customItems,
  onFinish,
  onDirtyChange,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const versions = useAppSelector(selectTemplateVersions);
  const coolingDraft = useAppSelector(state =>
    selectOpenDraft(state, instance.id),
  );
  const check = coolingDraft
    ? buildBatchCheck(coolingDraft)
    : buildCheck(instance, versions);
  const todayChecks = useAppSelector(state =>
    selectTodayChecks(state, site.id, getLocalDate(now, site.timezone)),
  );

  // Shown inside the next form, where a flash message would cover that check's name.
  const [confirmation, setConfirmation] = useState<{
    instanceId: string;
    message: string;
  }>();
  useAnnouncement(confirmation?.message);

  const finishCheck = (nextCheck?: Check) => {
    const message = t('recording.saved', { name: check.name });
    if (nextCheck) {
      setConfirmation({ instanceId: nextCheck.instance.id, message });
    } else {
      showSuccessMessage(message);
    }
    onFinish(nextCheck?.instance ?? null);
  };

  return (
    <RecorderPrompt siteId={site.id} checkName={check.name} onBack={onBack}>
      {check.template?.type === 'cooling' ? (
        <CoolingPane
          key={instance.id}
          check={check}
          timezone={site.timezone}
          onFinish={onFinish}
          onDirtyChange={onDirtyChange}
          onBack={onBack}
        />
      ) : (
        <RecordForm
          key={instance.id}
          check={check}
          items={check.template?.items ?? customItems ?? []}
          timezone={site.timezone}
          nextCheck={findNextCheck(todayChecks, check, now)}
          savedMessage={
            confirmation?.instanceId === instance.id
              ? confirmation.message
              : undefined
          }
          onSaved={finishCheck}
          onClose={() => onFinish(null)}
          onDirtyChange={onDirtyChange}
          onBack={onBack}
        />
      )}
    </RecorderPrompt>
  );
};

export default CheckPane;
