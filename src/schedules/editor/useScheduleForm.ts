import {
  getLocalDate,
  lacksServiceTimes,
  reportCode,
  type Schedule,
  scheduleInputSchema,
  SCHOOL_WEEKDAYS,
  type Site,
} from '@trivet/domain';
import { useRevalidation } from '../../components/form/useRevalidation';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useNow } from '../../sync/useNow';

const DEFAULT_GRACE_MINS = 30;

export type ScheduleFormControl = ReturnType<typeof useScheduleForm>['control'];

/** `initialValues` is the edited schedule, or what is already known of a new one. */
export function useScheduleForm(site: Site, initialValues: Partial<Schedule>) {
  const now = useNow();
  const schema = scheduleInputSchema.refine(
    input => !lacksServiceTimes(input, site),
    {
      ...reportCode('service_times_required'),
      path: ['frequency'],
    },
  );
  const form = useSchemaForm(schema, {
    siteId: site.id,
    frequency: 'weekdays',
    weekdays: SCHOOL_WEEKDAYS,
    times: [],
    intervalWeeks: 1,
    startDate: getLocalDate(now, site.timezone),
    graceMins: DEFAULT_GRACE_MINS,
    runsWhenClosed: false,
    active: true,
    ...initialValues,
    templateId: initialValues.templateId ?? '',
    unitLabel: initialValues.unitLabel ?? '',
  });
  useRevalidation(form);
  return form;
}
