import type { SyncResponse } from '@trivet/domain';
import type { UserContext } from '../context';
import {
  SCHEDULE_COLUMNS,
  SITE_CLOSURE_COLUMNS,
  SITE_COLUMNS,
  TEAM_MEMBER_COLUMNS,
} from '../database/columns';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { flattenContent, selectPublishedTemplates } from '../templates/queries';
import { isChangedSince } from './isChangedSince';

export async function loadOrganisationChanges(
  context: UserContext,
  since: string | null,
): Promise<Pick<SyncResponse, 'sites' | 'templates' | 'templateVersions'>> {
  const { database, user } = context;
  const sites = await selectInScope(database, user, 'sites')
    .select(SITE_COLUMNS)
    .where(isChangedSince('sites', since))
    .execute();
  const templates = await selectPublishedTemplates(context)
    .where(isChangedSince('templates', since))
    .execute();
  const templateVersions = await selectInScope(database, user, 'templates')
    .innerJoin('templateVersions', 'templateId', 'id')
    .select([
      'templateId',
      'templateVersions.version',
      'content',
      'publishedAt',
      'publishedByName',
    ])
    .where(isChangedSince('templateVersions', since))
    .execute();
  return {
    sites,
    templates: templates.map(flattenContent),
    templateVersions: templateVersions.map(flattenContent),
  };
}

/** `siteIds` come from a scoped query. */
export async function loadSiteChanges(
  { database }: UserContext,
  siteIds: string[],
  since: string | null,
): Promise<Pick<SyncResponse, 'schedules' | 'siteClosures' | 'teamMembers'>> {
  return {
    schedules: await database
      .selectFrom('schedules')
      .select(SCHEDULE_COLUMNS)
      .where('siteId', '=', matchAny(siteIds))
      .where(isChangedSince('schedules', since))
      .execute(),
    siteClosures: await database
      .selectFrom('siteClosures')
      .select(SITE_CLOSURE_COLUMNS)
      .where('siteId', '=', matchAny(siteIds))
      .where(isChangedSince('siteClosures', since))
      .execute(),
    teamMembers: await database
      .selectFrom('teamMembers')
      .select(TEAM_MEMBER_COLUMNS)
      .where('siteId', '=', matchAny(siteIds))
      .where(isChangedSince('teamMembers', since))
      .execute(),
  };
}
