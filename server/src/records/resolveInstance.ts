import {
  buildAdhocInstance,
  buildRecheckInstance,
  buildScheduledInstance,
  type CheckInstance,
  findTemplateVersion,
  type InstanceUpload,
  isReservedInstanceId,
  type TemplateVersion,
  toInstant,
} from '@trivet/domain';
import { createValidationError } from '../http/errors';
import { getCanonicalId } from './getCanonicalId';
import { getReference, type References } from './references';

export type ResolvedInstance = {
  instance: CheckInstance;
  timezone: string;
  /** The version that the user saw; null for a custom check. */
  template: TemplateVersion | null;
};

function getUploadedTemplate(
  upload: InstanceUpload,
  references: References,
): TemplateVersion | null {
  if (upload.templateId === null && upload.templateVersion === null) {
    return null;
  }
  const template = findTemplateVersion(references.templateVersions, upload);
  if (!template) {
    throw createValidationError(
      { 'instance.templateId': 'not_found' },
      `Version ${upload.templateVersion} of template ${upload.templateId} was not found`,
    );
  }
  return template;
}

function buildInstance(
  upload: InstanceUpload,
  references: References,
  timezone: string,
): CheckInstance {
  const { scheduleId, localDate, localTime, templateVersion } = upload;
  if (scheduleId && localDate && localTime && templateVersion) {
    return buildScheduledInstance(
      getReference(references.schedules, scheduleId, 'instance.scheduleId'),
      {
        localDate,
        localTime,
        dueAt: toInstant(localDate, localTime, timezone),
      },
      templateVersion,
    );
  }
  const { recheckOfRecordId: recordId, dueAt } = upload;
  if (recordId) {
    return buildRecheckInstance(upload, { recordId, dueAt }, timezone);
  }
  if (isReservedInstanceId(upload.id)) {
    throw createValidationError(
      { 'instance.id': 'not_allowed' },
      `instance.id of an ad-hoc check must not be a UUIDv5, received ${upload.id}`,
    );
  }
  return buildAdhocInstance(upload, timezone);
}

/** Finds the stored instance for `upload`, or builds it. Throws a 422 when `upload` refers outside its site. */
export function resolveInstance(
  upload: InstanceUpload,
  references: References,
  instancesById: Map<string, CheckInstance>,
): ResolvedInstance {
  const { timezone } = getReference(
    references.sites,
    upload.siteId,
    'instance.siteId',
  );
  const template = getUploadedTemplate(upload, references);
  const instance =
    instancesById.get(upload.id) ??
    instancesById.get(getCanonicalId(upload)) ??
    buildInstance(upload, references, timezone);

  if (instance.siteId !== upload.siteId) {
    throw createValidationError({ 'instance.id': 'not_found' });
  }
  if (instance.templateId !== upload.templateId) {
    throw createValidationError({ 'instance.templateId': 'invalid' });
  }
  return { instance, timezone, template };
}
