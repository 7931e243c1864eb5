import {
  isSameContent,
  type Template,
  type TemplateContent,
  templateContentSchema,
  templateRevisionSchema,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { UserContext } from '../context';
import { HttpError } from '../http/errors';
import { applyPatch, parseInput, type Patch } from '../http/input';
import { writeAndReconcile } from '../instances/reconciliation';
import {
  auditChanges,
  changeConfiguration,
  type WriteContext,
} from '../transactions';
import { getTemplate, selectPublishedTemplates } from './queries';

/** The schema strips the fields that are not content. */
function serialiseContent(template: Template): string {
  return JSON.stringify(templateContentSchema.parse(template));
}

function toTemplateRow(template: Template) {
  return {
    id: template.id,
    orgId: template.orgId,
    draft: serialiseContent(template),
    version: template.version,
    status: template.status,
    hasUnpublishedChanges: template.hasUnpublishedChanges,
    revision: template.revision,
    updatedAt: template.updatedAt,
  };
}

async function getTemplateAtRevision(
  context: UserContext,
  id: string,
  revision: number | undefined,
): Promise<Template> {
  const template = await getTemplate(context, id);
  if (revision !== undefined && revision !== template.revision) {
    throw new HttpError(
      409,
      'edit_conflict',
      `Template ${id} is at revision ${template.revision}, received ${revision}`,
    );
  }
  return template;
}

async function saveRevision(
  context: WriteContext,
  before: Template,
  changes: Partial<Template>,
  action: 'edit' | 'publish' = 'edit',
): Promise<Template> {
  const after = {
    ...before,
    ...changes,
    revision: before.revision + 1,
    updatedAt: context.now,
  };
  await context.database
    .updateTable('templates')
    .set(toTemplateRow(after))
    .where('id', '=', before.id)
    .execute();
  await auditChanges(context, 'template', [{ before, after, action }]);
  return after;
}

/** Freezes the draft and returns the new version's number. */
async function insertVersion(
  { database, user, now }: WriteContext,
  template: Template,
): Promise<number> {
  const version = template.version + 1;
  await database
    .insertInto('templateVersions')
    .values({
      templateId: template.id,
      version,
      content: serialiseContent(template),
      publishedAt: now,
      publishedByName: user.displayName,
    })
    .execute();
  return version;
}

export function createTemplate(
  userContext: UserContext,
  content: TemplateContent,
  id: string = randomUUID(),
): Promise<Template> {
  return changeConfiguration(userContext, async context => {
    const template: Template = {
      ...content,
      id,
      orgId: context.user.orgId,
      version: 0,
      status: 'draft',
      hasUnpublishedChanges: true,
      revision: 1,
      updatedAt: context.now,
    };
    await context.database
      .insertInto('templates')
      .values(toTemplateRow(template))
      .execute();
    await auditChanges(context, 'template', [{ after: template }]);
    return template;
  });
}

/** Edits the draft, which kitchens do not see until it is published. */
export function updateTemplate(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<Template> {
  return changeConfiguration(userContext, async context => {
    const { revision } = parseInput(templateRevisionSchema, patch);
    const template = await getTemplateAtRevision(context, id, revision);
    const draft = applyPatch(templateContentSchema, template, patch);
    if (isSameContent(draft, template)) {
      return template;
    }
    const published = await selectPublishedTemplates(context)
      .where('id', '=', id)
      .executeTakeFirst();
    return saveRevision(context, template, {
      ...draft,
      hasUnpublishedChanges:
        !published || !isSameContent(draft, published.content),
    });
  });
}

/** Also reinstates a retired template. Unchanged content keeps its version, so a repeated request adds none. */
export function publishTemplate(
  userContext: UserContext,
  id: string,
  revision?: number,
): Promise<Template> {
  return changeConfiguration(userContext, async context => {
    const template = await getTemplateAtRevision(context, id, revision);
    if (template.status === 'published' && !template.hasUnpublishedChanges) {
      return template;
    }
    const version = template.hasUnpublishedChanges
      ? await insertVersion(context, template)
      : template.version;
    return writeAndReconcile(context, { templateId: id }, () =>
      saveRevision(
        context,
        template,
        { version, status: 'published', hasUnpublishedChanges: false },
        'publish',
      ),
    );
  });
}

export function retireTemplate(
  userContext: UserContext,
  id: string,
): Promise<Template> {
  return changeConfiguration(userContext, async context => {
    const template = await getTemplate(context, id);
    if (template.status === 'retired') {
      return template;
    }
    return writeAndReconcile(context, { templateId: id }, () =>
      saveRevision(context, template, { status: 'retired' }),
    );
  });
}
