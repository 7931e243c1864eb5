import { type CorrectiveActionInput, getCoolingLimits } from '@trivet/domain';
import { describeCoolingFailure } from '../../checks/describeCoolingFailure';
import CorrectiveActionStep from '../../recording/components/CorrectiveActionStep';
import SaveBar from '../../recording/components/SaveBar';
import {
  toCorrectiveAction,
  useCorrectiveActionForm,
} from '../../recording/useCorrectiveActionForm';
import type { CoolingDraft } from '../coolingDraft';
import { useDirtyStep } from '../useDirtyStep';

type Props = {
  draft: CoolingDraft;
  now: string;
  isSaving: boolean;
  onSave: (correctiveAction: CorrectiveActionInput) => Promise<void>;
  onDirtyChange: (isDirty: boolean) => void;
  onBack: () => void;
};

const FailedBatchStep = ({
  draft,
  now,
  isSaving,
  onSave,
  onDirtyChange,
  onBack,
}: Props) => {
  const { template, readings } = draft;
  const actionForm = useCorrectiveActionForm(
    template.correctiveOptions,
    null,
    draft.instance.siteId,
  );
  const failure = describeCoolingFailure(readings, getCoolingLimits(template));
  const requestBack = useDirtyStep(actionForm.form.formState.isDirty, {
    onBack,
    onDirtyChange,
  });

  const saveWithAction = actionForm.form.handleSubmit(values =>
    onSave(toCorrectiveAction(values, null, now)),
  );

  return (
    failure && (
      <CorrectiveActionStep
        checkName={draft.dish}
        failSummary={failure}
        actionForm={actionForm}
        saveBar={
          <SaveBar
            nextCheck={undefined}
            isSaving={isSaving}
            onSave={() => saveWithAction()}
          />
        }
        onBack={requestBack}
      />
    )
  );
};

export default FailedBatchStep;
