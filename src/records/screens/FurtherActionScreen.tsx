import { getLocalDate } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useAddCorrectiveActionMutation } from '../../api/recordsApi';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import CorrectiveActionFields from '../../recording/components/CorrectiveActionFields';
import {
  toCorrectiveAction,
  useCorrectiveActionForm,
} from '../../recording/useCorrectiveActionForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { getAppTime } from '../../sync/correctedTime';
import { useNow } from '../../sync/useNow';
import type { MainScreenProps } from '../../types/navigation';
import {
  type LinkedRecord,
  selectBreachedNewerVersion,
  selectRecordTemplate,
} from '../recordSelectors';

/** A re-check is offered for today's failed temperature, unless it already has a linked one. */
function selectRecheckLimits(
  state: RootState,
  record: LinkedRecord,
  today: string,
) {
  const { instance, valueC, recheck, outcome } = record;
  if (valueC === null || recheck !== null || instance.localDate !== today) {
    return null;
  }
  const failedVersion =
    outcome === 'fail' ? selectRecordTemplate(state, record) : null;
  return (
    selectBreachedNewerVersion(state, record, instance) ?? failedVersion ?? null
  );
}

const FurtherActionScreen = ({
  navigation,
  route,
}: MainScreenProps<'FurtherAction'>) => {
  const { t } = useTranslation();
  const { record, checkName, timezone } = route.params;
  const dispatch = useAppDispatch();
  const today = getLocalDate(useNow(), timezone);
  const template = useAppSelector(state => selectRecordTemplate(state, record));
  const limits = useAppSelector(state =>
    selectRecheckLimits(state, record, today),
  );
  const [addCorrectiveAction] = useAddCorrectiveActionMutation();
  const actionForm = useCorrectiveActionForm(
    template?.correctiveOptions ?? [],
    limits,
    record.siteId,
  );
  const { form } = actionForm;
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const saveAction = form.handleSubmit(async values => {
    try {
      const data = toCorrectiveAction(values, limits, dispatch(getAppTime()));
      await addCorrectiveAction({ recordId: record.id, data }).unwrap();
      showSuccessMessage(t('records.actionAdded'));
      skipPrompt();
      navigation.goBack();
    } catch (error) {
      showSubmitFailure(error, form);
    }
  });

  return (
    <OnlineFormScreen
      title={t('records.addAction')}
      subtitle={checkName}
      submitLabel={t('records.saveAction')}
      isSubmitting={form.formState.isSubmitting}
      submitCount={form.formState.submitCount}
      onSubmit={saveAction}
    >
      <CorrectiveActionFields {...actionForm} />
    </OnlineFormScreen>
  );
};

export default FurtherActionScreen;
