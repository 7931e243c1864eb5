import { getLocalDate } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useAddCorrectiveActionMutation } from '../../api/recordsApi';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import { useSaveAndClose } from '../../navigation/useSaveAndClose';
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

const FurtherActionScreen = ({ route }: MainScreenProps<'FurtherAction'>) => {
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

  const submitProps = useSaveAndClose(actionForm.form, async values => {
    const data = toCorrectiveAction(values, limits, dispatch(getAppTime()));
    await addCorrectiveAction({ recordId: record.id, data }).unwrap();
    return t('records.actionAdded');
  });

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t('records.addAction')}
      subtitle={checkName}
      submitLabel={t('records.saveAction')}
    >
      <CorrectiveActionFields {...actionForm} />
    </OnlineFormScreen>
  );
};

export default FurtherActionScreen;
