import { voidRequestSchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useVoidRecordMutation } from '../../api/recordsApi';
import FormTextField from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import { useSaveAndClose } from '../../navigation/useSaveAndClose';
import type { MainScreenProps } from '../../types/navigation';
import RecordCard from '../components/RecordCard';

const VoidRecordScreen = ({ route }: MainScreenProps<'VoidRecord'>) => {
  const { t } = useTranslation();
  const { record, checkName, timezone } = route.params;
  const [voidRecord] = useVoidRecordMutation();
  const form = useSchemaForm(voidRequestSchema, { reason: '' });

  const submitProps = useSaveAndClose(form, async data => {
    await voidRecord({ recordId: record.id, data }).unwrap();
    return t('records.void.done');
  });

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t('records.void.title')}
      subtitle={checkName}
      submitLabel={t('records.void.submit')}
      isDestructive
    >
      <Notice
        tone="warning"
        icon="warning-outline"
        message={t('records.void.hint')}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('records.void.label')}
        multiline
      />
      <RecordCard
        record={record}
        instance={record.instance}
        timezone={timezone}
      />
    </OnlineFormScreen>
  );
};

export default VoidRecordScreen;
