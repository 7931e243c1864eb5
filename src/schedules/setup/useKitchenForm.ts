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

/** Names a service by its time of day. */
export function buildMealService(time: string): MealService {
  const laterName = time < EARLIEST_AFTER_SCHOOL_TIME ? 'lunch' : 'afterSchool';
  const name = time < EARLIEST_LUNCH_TIME ? 'breakfast' : laterName;
  return { name: t(`sites.services.suggestions.${name}`), time };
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
