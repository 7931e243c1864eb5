import {
  type BulkClosureResult,
  bulkClosureInputSchema,
  type CalendarEvent,
  type CalendarImport,
  getEventWarning,
  getPeriodKey,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useCreateClosuresMutation } from '../../api/siteClosuresApi';
import Button from '../../components/Button';
import { showErrorMessage } from '../../components/feedback/flashMessages';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useFormField } from '../../components/form/useFormField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import ActionBar from '../../components/layout/ActionBar';
import ListSectionHeader from '../../components/layout/ListSectionHeader';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenList from '../../components/layout/ScreenList';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import EmptyState from '../../components/states/EmptyState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import SitesField from '../../sites/components/SitesField';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { useToday } from '../../sync/useToday';
import EventRow from './EventRow';

type Props = {
  fileName: string;
  preview: CalendarImport;
  onImported: (result: BulkClosureResult) => void;
  onPickFile: () => void;
};

const CalendarPreviewStep = ({
  fileName,
  preview,
  onImported,
  onPickFile,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const sites = useAppSelector(selectActiveSites);
  const [createClosures] = useCreateClosuresMutation();
  const events = preview.items.filter(event => event.endDate >= today);
  const omittedNames = preview.omittedEvents.map(
    ({ name }) => name || t('imports.noName'),
  );

  const form = useSchemaForm(bulkClosureInputSchema, {
    siteIds: sites.length === 1 ? sites.map(site => site.id) : [],
    siteClosures: events.filter(event => getEventWarning(event) === null),
  });
  const siteIds = useFormField(form.control, 'siteIds');
  const periods = useFormField(form.control, 'siteClosures');
  const selectedKeys = new Set(periods.value.map(getPeriodKey));
  const isSelected = (event: CalendarEvent) =>
    selectedKeys.has(getPeriodKey(event));

  const toggleEvent = (toggledEvent: CalendarEvent) =>
    periods.onChange(
      events.filter(event =>
        event === toggledEvent ? !isSelected(event) : isSelected(event),
      ),
    );

  const submitForm = form.handleSubmit(
    input =>
      createClosures(input)
        .unwrap()
        .then(onImported, error => showSubmitFailure(error, form)),
    errors => {
      if (errors.siteClosures) {
        showErrorMessage(t('imports.calendar.tooMany'));
      }
    },
  );

  const listHeader = (
    <Stack gap="md">
      {omittedNames.length > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t('imports.calendar.omitted', {
            names: omittedNames.join(', '),
          })}
        />
      )}
      {events.length > 0 && (
        <ListSectionHeader title={t('imports.calendar.events')} isFirst />
      )}
    </Stack>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('imports.closures.title')}
        subtitle={fileName}
        onBack={navigation.goBack}
      >
        {events.length > 0 && <SitesField {...siteIds} sites={sites} />}
      </ScreenHeader>
      <ScreenList
        data={events}
        keyExtractor={getPeriodKey}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            tone="neutral"
            title={t('imports.calendar.noEventsTitle')}
            message={t('imports.calendar.noEventsMessage')}
          />
        }
        renderItem={({ item }) => (
          <EventRow
            event={item}
            today={today}
            isSelected={isSelected(item)}
            onPress={() => toggleEvent(item)}
          />
        )}
      />
      <ActionBar>
        {events.length > 0 ? (
          <Button
            label={t('imports.calendar.confirm', { count: selectedKeys.size })}
            isDisabled={selectedKeys.size === 0}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        ) : (
          <Button label={t('imports.chooseAnotherFile')} onPress={onPickFile} />
        )}
      </ActionBar>
    </Screen>
  );
};

export default CalendarPreviewStep;
