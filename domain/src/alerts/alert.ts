import { deriveId } from '../ids';

export const ALERT_KINDS = ['fail', 'conflict', 'missed', 'overdue'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export type Alert = {
  id: string;
  siteId: string;
  kind: AlertKind;
  /** The record for a fail alert, and the instance for any other kind. */
  refId: string;
  instanceId: string;
  createdAt: string;
  ackBy: string | null;
  ackByName: string | null;
  ackAt: string | null;
  resolvedAt: string | null;
};

export function getAlertId(kind: AlertKind, refId: string): string {
  return deriveId('alert', kind, refId);
}

export function buildAlert(
  details: Pick<
    Alert,
    'siteId' | 'kind' | 'refId' | 'instanceId' | 'createdAt'
  >,
): Alert {
  return {
    ...details,
    id: getAlertId(details.kind, details.refId),
    ackBy: null,
    ackByName: null,
    ackAt: null,
    resolvedAt: null,
  };
}

export function isAlertOpen(alert: Alert): boolean {
  return alert.ackAt === null && alert.resolvedAt === null;
}
