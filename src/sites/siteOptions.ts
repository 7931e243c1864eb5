import type { Site } from '@trivet/domain';
import { t } from 'i18next';
import type { Option } from '../components/form/Option';
import { summariseNames } from '../i18n/formatters';

/** Distinguishes schools that share a name. */
export function describeSiteReference({
  externalId,
}: Pick<Site, 'externalId'>): string | undefined {
  return externalId === null ? undefined : t('sites.reference', { externalId });
}

export function describeMealServices({ mealServices }: Site): string {
  const services = mealServices.map(({ name, time }) => `${name} ${time}`);
  return summariseNames(services) || t('sites.services.none');
}

export function toSiteOption(site: Site): Option<string> {
  return {
    value: site.id,
    label: site.name,
    description: describeSiteReference(site),
  };
}
