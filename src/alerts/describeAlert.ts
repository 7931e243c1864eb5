import { type AlertDetail, getRecorderName } from '@trivet/domain';
import { t } from 'i18next';

type FormatTime = (instant: string) => string;

/** Describes when the fail was recorded and by whom, or when the check was due. */
export function describeAlertOrigin(
  { kind, record, instance }: AlertDetail,
  formatTime: FormatTime,
): string {
  return kind === 'fail' && record
    ? `${getRecorderName(record)}, ${formatTime(record.deviceTime)}`
    : t('alerts.dueAt', { time: formatTime(instance.dueAt) });
}

/** Describes what has been done about the alert so far. */
export function describeAlertProgress(
  { kind, record, ackAt, ackByName, resolvedAt }: AlertDetail,
  formatTime: FormatTime,
): string {
  if (ackAt !== null) {
    const values = { name: ackByName ?? '', time: formatTime(ackAt) };
    return t('alerts.progress.acknowledged', values);
  }
  if (resolvedAt !== null) {
    return t('alerts.progress.resolved', { time: formatTime(resolvedAt) });
  }
  if (record === null) {
    return t('alerts.progress.unrecorded');
  }
  if (record.voidedAt !== null) {
    return t('alerts.progress.voided');
  }
  if (kind === 'conflict') {
    return t('alerts.progress.conflict');
  }
  if (kind === 'fail') {
    // Only a reading that passed outdated limits has a fail alert and no action.
    const action = record.correctiveActions.at(-1)?.action;
    return action ?? t('alerts.progress.limitsChanged');
  }
  const name = getRecorderName(record);
  return record.outcome === 'skipped'
    ? t('alerts.progress.skipped', { name })
    : t('alerts.progress.recorded', {
        name,
        time: formatTime(record.deviceTime),
      });
}
