import {
  type Alert,
  type AlertKind,
  buildAlert,
  type CheckInstance,
} from '@trivet/domain';

export function buildInstanceAlert(
  kind: Exclude<AlertKind, 'fail'>,
  { id, siteId }: Pick<CheckInstance, 'id' | 'siteId'>,
  createdAt: string,
): Alert {
  return buildAlert({ kind, siteId, refId: id, instanceId: id, createdAt });
}
