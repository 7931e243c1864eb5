import { scheduleCopySchema } from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopySchedulesMutation } from '../../api/schedulesApi';
import { getCheckIcon } from '../../checks/checkIcons';
import Card from '../../components/Card';
import MultiSelectField from '../../components/form/MultiSelectField';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import IconTile from '../../components/IconTile';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import TitleBlock from '../../components/TitleBlock';
import { describeFieldError } from '../../i18n/errorMessages';
import { toSiteOption } from '../../sites/siteOptions';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { commonStyles } from '../../theme';
import type { MainScreenProps } from '../../types/navigation';
import CopyResult from '../components/CopyResult';
import { describeTiming } from '../describeSchedule';
import { useSiteSchedules } from '../useSiteSchedules';

const CopySchedulesScreen = ({
  navigation,
  route,
}: MainScreenProps<'CopySchedules'>) => {
  const { t } = useTranslation();
  const { site } = route.params;
  const otherSites = useAppSelector(selectActiveSites).filter(
    ({ id }) => id !== site.id,
  );
  const { entries = [] } = useSiteSchedules(site.id);
  const runningEntries = entries.filter(entry => entry.stopReason === null);
  const [copySchedules, { data: result }] = useCopySchedulesMutation();
  const form = useSchemaForm(scheduleCopySchema, {
    sourceSiteId: site.id,
    targetSiteIds: [],
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'targetSiteIds',
  });

  const submitForm = form.handleSubmit(input =>
    copySchedules(input)
      .unwrap()
      .catch(error => showSubmitFailure(error, form)),
  );

  return (
    <OnlineFormScreen
      title={t('schedules.copy.title')}
      subtitle={t('schedules.copy.from', { name: site.name })}
      submitLabel={t(result ? 'common.done' : 'schedules.copy.title')}
      isSubmitting={form.formState.isSubmitting}
      submitCount={form.formState.submitCount}
      onSubmit={result ? navigation.goBack : submitForm}
    >
      {result ? (
        <CopyResult result={result} siteCount={field.value.length} />
      ) : (
        <>
          <MultiSelectField
            label={t('schedules.copy.targets')}
            placeholder={t('schedules.copy.targetsPlaceholder')}
            hint={t('schedules.copy.targetsHint')}
            error={describeFieldError(fieldState.error?.message)}
            icon="school-outline"
            options={otherSites.map(toSiteOption)}
            values={field.value}
            onChange={field.onChange}
          />
          <Card title={t('schedules.copy.included')}>
            {runningEntries.map(({ schedule, template, name }) => (
              <View key={schedule.id} style={commonStyles.row}>
                <IconTile icon={getCheckIcon(template)} />
                <TitleBlock title={name} subtitle={describeTiming(schedule)} />
              </View>
            ))}
          </Card>
        </>
      )}
    </OnlineFormScreen>
  );
};

export default CopySchedulesScreen;
