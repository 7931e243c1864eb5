import { scheduleCopySchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopySchedulesMutation } from '../../api/schedulesApi';
import { getCheckIcon } from '../../checks/checkIcons';
import Card from '../../components/Card';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useFormField } from '../../components/form/useFormField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import IconTile from '../../components/IconTile';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import CompletedState from '../../components/states/CompletedState';
import TitleBlock from '../../components/TitleBlock';
import SitesField from '../../sites/components/SitesField';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { commonStyles } from '../../theme';
import type { MainScreenProps } from '../../types/navigation';
import { describeTiming } from '../describeSchedule';
import { useSiteSchedules } from '../useSiteSchedules';

const RESULT_COUNT_NAMES = ['unchangedCount', 'updatedSiteCount'] as const;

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
  const targets = useFormField(form.control, 'targetSiteIds');
  const count = targets.value.length;

  const submitForm = form.handleSubmit(input =>
    copySchedules(input)
      .unwrap()
      .catch(error => showSubmitFailure(error, form)),
  );

  return (
    <OnlineFormScreen
      title={t('schedules.copy.title')}
      subtitle={t('schedules.copy.from', { name: site.name })}
      submitLabel={
        result ? t('common.done') : t('schedules.copy.confirm', { count })
      }
      isSubmitting={form.formState.isSubmitting}
      submitCount={form.formState.submitCount}
      onSubmit={result ? navigation.goBack : submitForm}
    >
      {result ? (
        <CompletedState
          title={t('schedules.copy.doneTitle', { count: result.createdCount })}
          message={t('schedules.copy.doneMessage', { count })}
          counts={RESULT_COUNT_NAMES.map(name => ({
            label: t(`schedules.copy.${name}`),
            count: result[name],
          }))}
        />
      ) : (
        <>
          <SitesField
            {...targets}
            label={t('schedules.copy.targets')}
            hint={t('schedules.copy.targetsHint')}
            sites={otherSites}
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
