import {
  type CheckInstance,
  hasPermission,
  type Page,
  removeDuplicates,
  type Template,
  type TemplateContent,
  type TemplateVersion,
} from '@trivet/domain';
import { sql } from 'kysely';
import type { UserContext } from '../context';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import {
  buildPage,
  type NameCursor,
  PAGE_SIZE,
  paginateByName,
} from '../http/pagination';

const TEMPLATE_COLUMNS = [
  'id',
  'orgId',
  'templates.version',
  'status',
  'revision',
  'updatedAt',
] as const;

/** Converts a row to its entity, which has the content's fields at the top level. */
export function flattenContent<Row extends { content: TemplateContent }>({
  content,
  ...columns
}: Row) {
  return { ...columns, ...content };
}

/** Selects templates as kitchens see them, with their latest published content. */
export function selectPublishedTemplates({ database, user }: UserContext) {
  return selectInScope(database, user, 'templates')
    .innerJoin('templateVersions', join =>
      join
        .onRef('templateId', '=', 'id')
        .onRef('templateVersions.version', '=', 'templates.version'),
    )
    .select([
      ...TEMPLATE_COLUMNS,
      'content',
      sql<boolean>`false`.as('hasUnpublishedChanges'),
    ]);
}

/** Selects the drafts for a user who can edit them, and the published content for anyone else. */
function selectTemplates(context: UserContext) {
  const { database, user } = context;
  const templates = hasPermission(user, 'manageTemplates')
    ? selectInScope(database, user, 'templates').select([
        ...TEMPLATE_COLUMNS,
        'draft as content',
        'hasUnpublishedChanges',
      ])
    : selectPublishedTemplates(context);
  return database.selectFrom(templates.as('visibleTemplates')).selectAll();
}

export async function listTemplates(
  context: UserContext,
  cursor: NameCursor,
): Promise<Page<Template>> {
  const rows = await paginateByName(
    selectTemplates(context),
    sql<string>`content ->> 'name'`,
    cursor,
  ).execute();
  return buildPage(rows.map(flattenContent), ({ name, id }) => [name, id]);
}

export async function listAllTemplates(
  context: UserContext,
): Promise<Template[]> {
  const rows = await selectTemplates(context).orderBy('id').execute();
  return rows.map(flattenContent);
}

export async function getTemplate(
  context: UserContext,
  id: string,
  field?: string,
): Promise<Template> {
  const row = await selectTemplates(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Template', id, field));
  return flattenContent(row);
}

/** Newest first. `cursor` is the last version of the previous page. */
export async function listTemplateVersions(
  context: UserContext,
  templateId: string,
  cursor?: number,
): Promise<Page<TemplateVersion>> {
  const template = await getTemplate(context, templateId);
  const rows = await context.database
    .selectFrom('templateVersions')
    .select([
      'templateId',
      'version',
      'content',
      'publishedAt',
      'publishedByName',
    ])
    .where('templateId', '=', template.id)
    .where('version', '<', cursor ?? template.version + 1)
    .orderBy('version', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows.map(flattenContent), ({ version }) => version);
}

/** Lists every version of the templates that `instances` use. */
export async function listInstanceTemplateVersions(
  database: Database,
  instances: CheckInstance[],
): Promise<TemplateVersion[]> {
  const templateIds = instances.flatMap(({ templateId }) => templateId ?? []);
  const rows = await database
    .selectFrom('templateVersions')
    .selectAll()
    .where('templateId', '=', matchAny(removeDuplicates(templateIds)))
    .execute();
  return rows.map(flattenContent);
}
