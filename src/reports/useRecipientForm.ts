import {
  pickChangedFields,
  type ReportSubscription,
  reportSubscriptionInputSchema,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import {
  useCreateSubscriptionMutation,
  useUpdateSubscriptionMutation,
} from '../api/reportSubscriptionsApi';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { useSaveAndClose } from '../navigation/useSaveAndClose';
import { selectCurrentSite } from '../sites/siteSelectors';
import { useAppSelector } from '../store/hooks';

export type RecipientFormControl = ReturnType<
  typeof useRecipientForm
>['control'];

/** Edits `subscription`, or creates one when it is undefined. */
export function useRecipientForm(subscription: ReportSubscription | undefined) {
  const { t } = useTranslation();
  const [createSubscription] = useCreateSubscriptionMutation();
  const [updateSubscription] = useUpdateSubscriptionMutation();
  const currentSite = useAppSelector(selectCurrentSite);
  const form = useSchemaForm(reportSubscriptionInputSchema, {
    email: subscription?.email ?? '',
    siteIds: subscription?.siteIds ?? (currentSite ? [currentSite.id] : []),
    frequency: subscription?.frequency ?? 'weekly',
    active: subscription?.active ?? true,
  });

  const submitProps = useSaveAndClose(form, async input => {
    const { email } = input;
    if (subscription) {
      const changedFields = pickChangedFields(subscription, input);
      await updateSubscription({
        id: subscription.id,
        ...changedFields,
      }).unwrap();
      return t('reports.editor.saved', { email });
    }
    await createSubscription(input).unwrap();
    return t('reports.editor.added', { email });
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    submitProps,
  };
}
