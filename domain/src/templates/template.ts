import { z } from 'zod';
import { getLocalDate } from '../time/timezones';
import type { TemplateContent } from './templateContent';

export const TEMPLATE_STATUSES = ['draft', 'published', 'retired'] as const;
export type TemplateStatus = (typeof TEMPLATE_STATUSES)[number];

/**
 * `/templates` gives an admin the draft content. Managers and `/sync` get the
 * latest published content, and no template that was never published.
 */
export type Template = TemplateContent & {
  id: string;
  orgId: string;
  /** The latest published version; 0 before the first publication. */
  version: number;
  status: TemplateStatus;
  hasUnpublishedChanges: boolean;
  /** Increases with every write, so that an editor can detect a concurrent change. */
  revision: number;
  updatedAt: string;
};

/** The `revision` that the editor loaded. When it is omitted, the write is unconditional. */
export const templateRevisionSchema = z.object({
  revision: z.int().optional(),
});

export type TemplateVersion = TemplateContent & {
  templateId: string;
  version: number;
  publishedAt: string;
  publishedByName: string;
};

type VersionReference = {
  templateId: string | null;
  templateVersion: number | null;
};

export function findTemplateVersion(
  versions: TemplateVersion[],
  { templateId, templateVersion }: VersionReference,
): TemplateVersion | undefined {
  return versions.find(
    candidate =>
      candidate.templateId === templateId &&
      candidate.version === templateVersion,
  );
}

/** Returns the latest of one template's `versions` that was published before `localDate` began. */
export function findVersionInForce(
  versions: TemplateVersion[],
  localDate: string,
  timezone: string,
): TemplateVersion | undefined {
  return [...versions]
    .sort((first, second) => second.version - first.version)
    .find(({ publishedAt }) => getLocalDate(publishedAt, timezone) < localDate);
}

/** Returns the version in force on the instance's date, if it is newer than the `seenVersion` that a record used. */
export function findNewerVersion(
  versions: TemplateVersion[],
  seenVersion: TemplateVersion | null | undefined,
  instance: VersionReference & { localDate: string },
  timezone: string,
): TemplateVersion | undefined {
  const newerVersions = versions.filter(
    ({ templateId, version }) =>
      templateId === seenVersion?.templateId && version > seenVersion.version,
  );
  return (
    findVersionInForce(newerVersions, instance.localDate, timezone) ??
    findTemplateVersion(newerVersions, instance)
  );
}
