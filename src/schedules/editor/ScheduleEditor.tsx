import {
  getLocalDate,
  pickChangedFields,
  type Schedule,
  type Site,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import {
  useCreateScheduleMutation,
  useUpdateScheduleMutation,
} from '../../api/schedulesApi';
import { getCheckIcon } from '../../checks/checkIcons';
import Button from '../../components/Button';
import { showSuccessMessage } from '../../components/feedback/flashMessages';
import FormTextField from '../../components/form/FormTextField';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import ActionBar from '../../components/layout/ActionBar';
import FormScrollView from '../../components/layout/FormScrollView';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Notice from '../../components/Notice';
import { joinDetails } from '../../i18n/formatters';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useUnsavedChanges } from '../../navigation/useUnsavedChanges';
import { useAppSelector } from '../../store/hooks';
import { selectTemplates } from '../../sync/cache/cacheSelectors';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { useNow } from '../../sync/useNow';
import NoTemplates from '../../templates/components/NoTemplates';
import FrequencyFields from './FrequencyFields';
import NextDueCard from './NextDueCard';
import OptionFields from './OptionFields';
import TemplateField from './TemplateField';
import { useScheduleForm } from './useScheduleForm';

type Props = {
  site: Site;
  /** Omitted for a new schedule, whose template `templateId` can preselect. */
  schedule?: Schedule;
  templateId?: string;
  onSaved: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
  onBack?: () => void;
};

const ScheduleEditor = ({
  site,
  schedule,
  templateId,
  onSaved,
  onDirtyChange,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = getLocalDate(useNow(), site.timezone);
  const templates = useAppSelector(selectTemplates);
  const publishedTemplates = templates.filter(
    ({ status }) => status === 'published',
  );
  const template = templates.find(({ id }) => id === schedule?.templateId);
  const [createSchedule] = useCreateScheduleMutation();
  const [updateSchedule] = useUpdateScheduleMutation();
  const form = useScheduleForm(site, schedule ?? { templateId });
  const { control, formState } = form;
  const { finishEditing } = useUnsavedChanges(formState.isDirty, onDirtyChange);

  const submitForm = form.handleSubmit(async input => {
    const request = schedule
      ? updateSchedule({
          id: schedule.id,
          ...pickChangedFields(schedule, input),
        })
      : createSchedule(input);
    try {
      const { effectiveFrom } = await request.unwrap();
      const isDeferred = getLocalDate(effectiveFrom, site.timezone) > today;
      showSuccessMessage(
        t(`schedules.editor.${isDeferred ? 'savedForTomorrow' : 'saved'}`),
      );
      finishEditing(onSaved);
    } catch (error) {
      showSubmitFailure(error, form);
    }
  });

  return (
    <Screen>
      <ScreenHeader
        title={schedule?.unitLabel ?? template?.name ?? t('schedules.create')}
        subtitle={joinDetails(schedule?.unitLabel && template?.name, site.name)}
        icon={template ? getCheckIcon(template) : 'calendar-outline'}
        onBack={onBack}
      />
      {schedule || publishedTemplates.length > 0 ? (
        <>
          <FormScrollView submitCount={formState.submitCount}>
            <ConnectionNotice />
            {!schedule && (
              <TemplateField control={control} templates={publishedTemplates} />
            )}
            <FormTextField
              control={control}
              name="unitLabel"
              label={t('schedules.editor.unitLabel')}
              placeholder={t('schedules.editor.unitLabelPlaceholder')}
              hint={t('schedules.editor.unitLabelHint')}
            />
            <FrequencyFields control={control} site={site} />
            {template?.status === 'retired' ? (
              <Notice
                tone="neutral"
                icon="archive-outline"
                message={t('schedules.editor.retiredNotice')}
              />
            ) : (
              <NextDueCard control={control} site={site} schedule={schedule} />
            )}
            <OptionFields control={control} />
          </FormScrollView>
          <ActionBar>
            <Button
              label={t('schedules.editor.save')}
              isLoading={formState.isSubmitting}
              onPress={submitForm}
            />
          </ActionBar>
        </>
      ) : (
        <ScreenScrollView>
          <NoTemplates
            title={t('schedules.editor.noTemplatesTitle')}
            onCreate={() => navigation.navigate('NewTemplate')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default ScheduleEditor;
