import {
  kitchenProfileSchema,
  type MealService,
  SCHOOL_WEEKDAYS,
  type Site,
} from '@trivet/domain';
import { t } from 'i18next';
import { useRevalidation } from '../../components/form/useRevalidation';
import { useSchemaForm } from '../../components/form/useSchemaForm';

const EARLIEST_LUNCH_TIME = '11:00';
const EARLIEST_AFTER_SCHOOL_TIME = '15:00';

export type KitchenFormControl = ReturnType<typeof useKitchenForm>['control'];

function getServiceKey(time: string) {
  if (time < EARLIEST_LUNCH_TIME) {
    return 'breakfast';
  }
  return time < EARLIEST_AFTER_SCHOOL_TIME ? 'lunch' : 'afterSchool';
}

/** Names a service by its time of day. */
export function buildMealService(time: string): MealService {
  return { name: t(`sites.services.suggestions.${getServiceKey(time)}`), time };
}

export function useKitchenForm({ mealServices }: Site) {
  const form = useSchemaForm(kitchenProfileSchema, {
    fridgeCount: 2,
    freezerCount: 1,
    weekdays: SCHOOL_WEEKDAYS,
    openingTime: '08:00',
    mealServices:
      mealServices.length > 0 ? mealServices : [buildMealService('12:00')],
    closingTime: '14:30',
  });
  useRevalidation(form);
  return form;
}
