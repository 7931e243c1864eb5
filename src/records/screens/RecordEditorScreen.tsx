import { pickChangedFields, recordEditSchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useEditRecordMutation } from '../../api/recordsApi';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import FormTextField from '../../components/form/FormTextField';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import type { MainScreenProps } from '../../types/navigation';

const RecordEditorScreen = ({
  navigation,
  route,
}: MainScreenProps<'RecordEditor'>) => {
  const { t } = useTranslation();
  const { record, checkName } = route.params;
  const [editRecord] = useEditRecordMutation();
  const form = useSchemaForm(recordEditSchema, {
    note: record.note ?? '',
    probe: record.probe ?? '',
    dishOrSupplier: record.dishOrSupplier ?? '',
  });
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const saveChanges = form.handleSubmit(async values => {
    try {
      // Sending only the changes keeps another manager's edit of a different field.
      const data = pickChangedFields(values, record);
      await editRecord({ recordId: record.id, data }).unwrap();
      showSuccessMessage(t('records.editor.saved'));
      skipPrompt();
      navigation.goBack();
    } catch (error) {
      showSubmitFailure(error, form);
    }
  });

  return (
    <OnlineFormScreen
      title={t('records.editor.title')}
      subtitle={checkName}
      submitLabel={t('records.editor.submit')}
      isSubmitting={form.formState.isSubmitting}
      submitCount={form.formState.submitCount}
      onSubmit={saveChanges}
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
