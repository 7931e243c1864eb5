import { deriveId } from '../ids';

/** In listing order. An overdue check can still be recorded on time, so it precedes a missed one. */
export const ALERT_KINDS = ['fail', 'conflict', 'overdue', 'missed'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const DEADLINE_ALERT_KINDS: AlertKind[] = ['overdue', 'missed'];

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

export function getAlertClosedAt(alert: Alert): string | null {
  return alert.ackAt ?? alert.resolvedAt;
}

export function isAlertOpen(alert: Alert): boolean {
  return getAlertClosedAt(alert) === null;
}
