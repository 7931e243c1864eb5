import { canAccessSite, type TemplateVersion, type User } from '@trivet/domain';
import { createValidationError } from '../http/errors';
import { flattenContent } from '../templates/queries';
import type { RelatedRows } from './relatedRows';

/** The rows in the user's scope that uploads refer to, whether or not they are still active. */
export type References = Pick<
  RelatedRows,
  'sites' | 'schedules' | 'users' | 'teamMembers'
> & { templateVersions: TemplateVersion[] };

export function getReferencesInScope(
  rows: RelatedRows,
  user: User,
): References {
  const isInOrganisation = (row: { orgId: string }) => row.orgId === user.orgId;
  const templates = rows.templates.filter(isInOrganisation);
  const sites = rows.sites.filter(site => canAccessSite(user, site));
  const isAtSite = ({ siteId }: { siteId: string }) =>
    sites.some(({ id }) => id === siteId);

  return {
    sites,
    schedules: rows.schedules.filter(isAtSite),
    teamMembers: rows.teamMembers.filter(isAtSite),
    users: rows.users.filter(isInOrganisation),
    templateVersions: rows.templateVersions
      .filter(({ templateId }) => templates.some(({ id }) => id === templateId))
      .map(flattenContent),
  };
}

/** Throws a 422 naming `field` when no row of `rows` has `id`. */
export function getReference<Row extends { id: string }>(
  rows: Row[],
  id: string,
  field: string,
): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw createValidationError({ [field]: 'not_found' });
  }
  return row;
}
