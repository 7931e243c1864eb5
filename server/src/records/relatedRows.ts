import {
  getRecheckInstanceId,
  type InstanceUpload,
  type RecordUpload,
  removeDuplicates,
} from '@trivet/domain';
import { type Selectable, sql } from 'kysely';
import assert from 'node:assert';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { defineStatement } from '../database/defineStatement';
import { selectJsonRows } from '../database/selectJsonRows';
import type { Tables } from '../database/tables';
import { getCanonicalId } from './getCanonicalId';
import { RECORD_COLUMNS } from './queries';

const COLUMNS = {
  sites: ['id', 'orgId', 'timezone'],
  schedules: [
    'id',
    'siteId',
    'templateId',
    'unitLabel',
    'frequency',
    'graceMins',
  ],
  templates: ['id', 'orgId'],
  templateVersions: [
    'templateId',
    'version',
    'content',
    'publishedAt',
    'publishedByName',
  ],
  users: ['id', 'orgId', 'displayName'],
  teamMembers: ['id', 'siteId', 'displayName'],
  instances: [...INSTANCE_COLUMNS, 'changeXid'],
  records: RECORD_COLUMNS,
} as const;

type Rows<Table extends keyof typeof COLUMNS> = Pick<
  Selectable<Tables[Table]>,
  (typeof COLUMNS)[Table][number] & keyof Selectable<Tables[Table]>
>[];

export type RelatedRows = { [Table in keyof typeof COLUMNS]: Rows<Table> } & {
  /** Every record of `instances`. `records` are those that an upload names. */
  instanceRecords: Rows<'records'>;
};

type RelatedIds = {
  siteIds: string[];
  scheduleIds: string[];
  templateIds: string[];
  userIds: string[];
  teamMemberIds: string[];
  instanceIds: string[];
  recordIds: string[];
};

const selectRelatedRows = defineStatement<RelatedIds, { rows: RelatedRows }>(
  bindValue => sql`
    select json_build_object(
      'sites', ${selectJsonRows('sites', COLUMNS.sites, 'id', bindValue('siteIds'))},
      'schedules', ${selectJsonRows('schedules', COLUMNS.schedules, 'id', bindValue('scheduleIds'))},
      'templates', ${selectJsonRows('templates', COLUMNS.templates, 'id', bindValue('templateIds'))},
      'templateVersions', ${selectJsonRows('templateVersions', COLUMNS.templateVersions, 'templateId', bindValue('templateIds'))},
      'users', ${selectJsonRows('users', COLUMNS.users, 'id', bindValue('userIds'))},
      'teamMembers', ${selectJsonRows('teamMembers', COLUMNS.teamMembers, 'id', bindValue('teamMemberIds'))},
      'instances', ${selectJsonRows('instances', COLUMNS.instances, 'id', bindValue('instanceIds'))},
      'records', ${selectJsonRows('records', COLUMNS.records, 'id', bindValue('recordIds'))},
      'instanceRecords', ${selectJsonRows('records', COLUMNS.records, 'instanceId', bindValue('instanceIds'))}
    ) as rows
  `,
);

type Upload = { instance: InstanceUpload } & Partial<RecordUpload>;

function listRelatedIds(uploads: Upload[]): RelatedIds {
  const listIds = (getIds: (upload: Upload) => unknown) =>
    removeDuplicates(
      uploads.flatMap(getIds).filter(id => typeof id === 'string'),
    );
  return {
    siteIds: listIds(({ instance }) => instance.siteId),
    scheduleIds: listIds(({ instance }) => instance.scheduleId),
    templateIds: listIds(({ instance }) => instance.templateId),
    userIds: listIds(({ userId }) => userId),
    teamMemberIds: listIds(({ teamMemberId }) => teamMemberId),
    instanceIds: listIds(({ id, instance, correctiveAction }) => [
      instance.id,
      getCanonicalId(instance),
      id && correctiveAction?.recheckDueAt && getRecheckInstanceId(id),
    ]),
    recordIds: listIds(({ id, instance }) => [id, instance.recheckOfRecordId]),
  };
}

/**
 * Reads what `uploads` refer to in one statement, and so from one snapshot. It
 * is unscoped, because an id that another site uses must be rejected rather
 * than inserted. `getReferencesInScope` applies the user's access.
 */
export async function loadRelatedRows(
  database: Database,
  uploads: Upload[],
): Promise<RelatedRows> {
  const [result] = await selectRelatedRows(database, listRelatedIds(uploads));
  assert(result, 'A select without from must return one row');
  return result.rows;
}
