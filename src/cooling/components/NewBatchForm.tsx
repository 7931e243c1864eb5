import {
  type CoolingReading,
  getCoolingLimits,
  nameSchema,
  type TemplateVersion,
} from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Check } from '../../checks/Check';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import type { PaneCallbacks } from '../../recording/paneCallbacks';
import { useEarlyConfirmation } from '../../recording/useEarlyConfirmation';
import { useMidnightClose } from '../../recording/useMidnightClose';
import { useSaveRecord } from '../../recording/useSaveRecord';
import { useAppDispatch } from '../../store/hooks';
import { startBatch } from '../coolingThunks';
import { useDirtyReport } from '../useDirtyStep';
import CoolingReadingStep from './CoolingReadingStep';
import DishStep from './DishStep';

const dishFormSchema = z.object({ dish: nameSchema });

type Props = PaneCallbacks & {
  check: Check;
  template: TemplateVersion;
  timezone: string;
};

/** Starts a batch: its dish, then its start temperature and time. */
const NewBatchForm = ({
  check,
  template,
  timezone,
  onFinish,
  onDirtyChange,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { instance } = check;
  const limits = getCoolingLimits(template);
  const confirmEarlyStart = useEarlyConfirmation(instance);
  const { saveOnce } = useSaveRecord();
  const form = useSchemaForm(dishFormSchema, { dish: '' });
  const [dish, setDish] = useState<string | null>(null);
  useDirtyReport(form.formState.isDirty, onDirtyChange);
  useMidnightClose(timezone, form.formState.isDirty, () => onFinish(null));

  const submitDish = form.handleSubmit(async values => {
    if (await confirmEarlyStart()) {
      setDish(values.dish);
    }
  });

  const skipCheck = async (skipReason: string) => {
    const isStored = await saveOnce({
      instance,
      template,
      timezone,
      skipReason,
    });
    if (isStored) {
      showSuccessMessage(t('recording.saved', { name: check.name }));
      onFinish(null);
    }
    return isStored;
  };

  if (dish === null) {
    return (
      <DishStep
        check={check}
        limits={limits}
        timezone={timezone}
        control={form.control}
        onSubmit={submitDish}
        onSkip={skipCheck}
        onBack={onBack}
      />
    );
  }

  const saveStart = (reading: CoolingReading) =>
    dispatch(startBatch({ instance, template, timezone, dish }, reading));

  return (
    <CoolingReadingStep
      dish={dish}
      timezone={timezone}
      previousReadings={[]}
      limits={limits}
      onSave={saveStart}
      onBack={() => setDish(null)}
    />
  );
};

export default NewBatchForm;
