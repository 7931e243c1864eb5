import { pickChangedFields, recordEditSchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useEditRecordMutation } from '../../api/recordsApi';
import FormTextField from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import { useSaveAndClose } from '../../navigation/useSaveAndClose';
import type { MainScreenProps } from '../../types/navigation';

const RecordEditorScreen = ({ route }: MainScreenProps<'RecordEditor'>) => {
  const { t } = useTranslation();
  const { record, checkName } = route.params;
  const [editRecord] = useEditRecordMutation();
  const form = useSchemaForm(recordEditSchema, {
    note: record.note ?? '',
    probe: record.probe ?? '',
    dishOrSupplier: record.dishOrSupplier ?? '',
  });

  const submitProps = useSaveAndClose(form, async values => {
    const data = pickChangedFields(record, values);
    await editRecord({ recordId: record.id, data }).unwrap();
    return t('records.editor.saved');
  });

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t('records.editor.title')}
      subtitle={checkName}
      submitLabel={t('records.editor.submit')}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t('records.fields.note')}
        multiline
      />
      <FormTextField
        control={form.control}
        name="probe"
        label={t('records.fields.probe')}
      />
      <FormTextField
        control={form.control}
        name="dishOrSupplier"
        label={t('records.fields.dishOrSupplier')}
      />
      <Notice
        tone="info"
        icon="lock-closed-outline"
        message={t('records.editor.hint')}
      />
    </OnlineFormScreen>
  );
};

export default RecordEditorScreen;
