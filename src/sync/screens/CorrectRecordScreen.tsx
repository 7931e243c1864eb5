import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import FormScrollView from '../../components/layout/FormScrollView';
import Stack from '../../components/layout/Stack';
import SectionTitle from '../../components/SectionTitle';
import { useServices } from '../../context/ServicesContext';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme';
import type { MainScreenProps } from '../../types/navigation';
import { selectTemplateVersions } from '../cache/cacheSelectors';
import CorrectionFields from '../components/CorrectionFields';
import EntryCard from '../components/EntryCard';
import { correctEntry } from '../correction/correctEntry';
import {
  buildCorrectionSchema,
  getCorrectionDefaults,
} from '../correction/correctionForm';
import { listRejectionCauses } from '../correction/rejectionCauses';
import { buildEntryCheck } from '../describeRecord';

const CorrectRecordScreen = ({
  navigation,
  route,
}: MainScreenProps<'CorrectRecord'>) => {
  const { entry } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const { name, template } = buildEntryCheck(
    entry,
    useAppSelector(selectTemplateVersions),
  );
  const causes = listRejectionCauses(entry.fieldErrors);
  const form = useSchemaForm(
    buildCorrectionSchema(template),
    getCorrectionDefaults(entry),
  );
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async correction => {
    try {
      await dispatch(correctEntry(entry, correction));
    } catch (error) {
      crashReporter.recordError(error);
      showErrorMessage(t('recording.saveFailed'));
      return;
    }
    showSuccessMessage(t('sync.correction.saved', { name }));
    skipPrompt();
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('sync.correction.title')}
        subtitle={name}
        onBack={navigation.goBack}
      />
      <FormScrollView submitCount={form.formState.submitCount}>
        <EntryCard entry={entry} />
        <Stack>
          <SectionTitle title={t('sync.correction.heading')} />
          {causes.map(cause => (
            <AppText key={cause}>{t(`sync.causes.${cause}.remedy`)}</AppText>
          ))}
          <AppText variant="detail" color={colors.secondaryText}>
            {t('sync.correction.timeKept')}
          </AppText>
        </Stack>
        <CorrectionFields
          control={form.control}
          // Readings that do not fit the template are kept as they are.
          fieldErrors={causes.includes('template') ? {} : entry.fieldErrors}
          limits={template}
        />
      </FormScrollView>
      <ActionBar>
        <Button
          label={t('sync.correction.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </Screen>
  );
};

export default CorrectRecordScreen;
