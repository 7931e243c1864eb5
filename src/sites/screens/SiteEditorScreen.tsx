import {
  DEFAULT_TIMEZONE,
  listTimezones,
  siteInputSchema,
} from '@trivet/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateSiteMutation } from '../../api/sitesApi';
import Button from '../../components/Button';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import FormTextField from '../../components/form/FormTextField';
import SelectField from '../../components/form/SelectField';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { describeFieldError } from '../../i18n/errorMessages';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import type { MainScreenProps } from '../../types/navigation';

const TIMEZONE_OPTIONS = listTimezones().map(timezone => ({
  value: timezone,
  label: timezone.replaceAll('_', ' '),
}));

const SiteEditorScreen = ({ navigation }: MainScreenProps<'SiteEditor'>) => {
  const { t } = useTranslation();
  const [createSite] = useCreateSiteMutation();
  const form = useSchemaForm(siteInputSchema, {
    name: '',
    timezone: DEFAULT_TIMEZONE,
  });
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async input => {
    try {
      const { name } = await createSite(input).unwrap();
      showSuccessMessage(t('sites.editor.added', { name }));
      skipPrompt();
      navigation.goBack();
    } catch (error) {
      showSubmitFailure(error, form);
    }
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('sites.editor.addTitle')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        <FormTextField
          control={form.control}
          name="name"
          label={t('sites.editor.name')}
          placeholder={t('sites.editor.namePlaceholder')}
          icon="school-outline"
          autoCapitalize="words"
          autoFocus
        />
        <Controller
          control={form.control}
          name="timezone"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('sites.editor.timezone')}
              hint={t('sites.editor.timezoneHint')}
              error={describeFieldError(fieldState.error?.message)}
              icon="globe-outline"
              options={TIMEZONE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('sites.editor.add')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </Screen>
  );
};

export default SiteEditorScreen;
