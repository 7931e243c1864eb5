import {
  DEFAULT_TIMEZONE,
  pickChangedFields,
  type Site,
  siteInputSchema,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useCreateSiteMutation, useUpdateSiteMutation } from '../api/sitesApi';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { useSaveAndClose } from '../navigation/useSaveAndClose';

const siteFormSchema = siteInputSchema.omit({ active: true });

export type SiteFormControl = ReturnType<typeof useSiteForm>['control'];

/** Edits `site`, or creates one when it is undefined. */
export function useSiteForm(site: Site | undefined) {
  const { t } = useTranslation();
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();
  const form = useSchemaForm(siteFormSchema, {
    name: site?.name ?? '',
    externalId: site?.externalId ?? '',
    timezone: site?.timezone ?? DEFAULT_TIMEZONE,
    mealServices: site?.mealServices ?? [],
  });

  const submitProps = useSaveAndClose(form, async input => {
    input.mealServices.sort((first, second) =>
      first.time.localeCompare(second.time),
    );
    if (site) {
      const changedFields = pickChangedFields(site, input);
      await updateSite({ id: site.id, ...changedFields }).unwrap();
      return t('sites.editor.saved', { name: input.name });
    }
    await createSite(input).unwrap();
    return t('sites.editor.added', { name: input.name });
  });

  return { control: form.control, submitProps };
}
