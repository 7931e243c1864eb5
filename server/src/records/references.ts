import {
  type InstanceUpload,
  type RecordUpload,
  removeDuplicates,
  type Schedule,
  type Site,
  type TeamMember,
  type TemplateVersion,
  type User,
} from '@trivet/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { isInScope } from '../database/scope';
import { createValidationError } from '../http/errors';

/** The rows in the user's scope that uploads refer to, whether or not they are still active. */
export type References = {
  sites: Pick<Site, 'id' | 'timezone'>[];
  schedules: Pick<
    Schedule,
    'id' | 'siteId' | 'templateId' | 'unitLabel' | 'frequency' | 'graceMins'
  >[];
  templateVersions: TemplateVersion[];
  users: Pick<User, 'id' | 'displayName'>[];
  teamMembers: Pick<TeamMember, 'id' | 'siteId' | 'displayName'>[];
};

type ReferenceSource = { instance: InstanceUpload } & Partial<RecordUpload>;

/** Reads all five tables in one round trip. */
export async function loadReferences(
  transaction: Database,
  user: User,
  uploads: ReferenceSource[],
): Promise<References> {
  const matchIds = (getId: (upload: ReferenceSource) => unknown) =>
    matchAny(removeDuplicates(uploads.map(getId).filter(Boolean)));

  const references = sql<References>`json_build_object(
    'sites', array(
      select json_build_object('id', id, 'timezone', timezone)
      from sites
      where ${isInScope(user, 'sites')}
        and id = ${matchIds(({ instance }) => instance.siteId)}
    ),
    'schedules', array(
      select json_build_object(
        'id', id, 'siteId', site_id, 'templateId', template_id,
        'unitLabel', unit_label, 'frequency', frequency, 'graceMins', grace_mins
      )
      from schedules
      where ${isInScope(user, 'schedules')}
        and id = ${matchIds(({ instance }) => instance.scheduleId)}
    ),
    'templateVersions', array(
      select content || jsonb_build_object(
        'templateId', template_id, 'version', template_versions.version,
        'publishedAt', published_at, 'publishedByName', published_by_name
      )
      from templates join template_versions on template_id = templates.id
      where ${isInScope(user, 'templates')}
        and id = ${matchIds(({ instance }) => instance.templateId)}
    ),
    'users', array(
      select json_build_object('id', id, 'displayName', display_name)
      from users
      where ${isInScope(user, 'users')}
        and id = ${matchIds(({ userId }) => userId)}
    ),
    'teamMembers', array(
      select json_build_object('id', id, 'siteId', site_id, 'displayName', display_name)
      from team_members
      where ${isInScope(user, 'teamMembers')}
        and id = ${matchIds(({ teamMemberId }) => teamMemberId)}
    )
  )`;
  const row = await transaction
    .selectNoFrom(references.as('references'))
    .executeTakeFirstOrThrow();
  return row.references;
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
