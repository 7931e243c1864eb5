import { type AuditEntry, listFieldChanges } from '@trivet/domain';
import { t } from 'i18next';

export type AuditEvent = {
  title: string;
  detail?: string;
  change?: { before: string; after: string };
};

function formatValue(value: unknown): string {
  return typeof value === 'string' ? value : t('records.audit.emptyValue');
}

function describeEdit(entry: AuditEntry): AuditEvent[] {
  if (entry.after?.photoUri) {
    return [{ title: t('records.audit.photoAdded') }];
  }
  if (entry.after?.flags) {
    return [{ title: t('records.audit.conflictFound') }];
  }
  return listFieldChanges(entry).map(({ field, before, after }) => ({
    title: t('records.audit.edited', { field: t(`records.fields.${field}`) }),
    change: { before: formatValue(before), after: formatValue(after) },
  }));
}

/** Returns one event for each field that an edit changed, and one for any other entry. */
export function describeAuditEntry(entry: AuditEntry): AuditEvent[] {
  const { entity, action, after } = entry;
  if (entity === 'alert') {
    return [{ title: t('records.audit.alertAcknowledged') }];
  }
  if (entity === 'corrective_action') {
    return [
      { title: t('records.actionAdded'), detail: formatValue(after?.action) },
    ];
  }
  if (action === 'void') {
    return [
      {
        title: t('records.audit.voided'),
        detail: formatValue(after?.voidReason),
      },
    ];
  }
  return action === 'edit'
    ? describeEdit(entry)
    : [{ title: t('records.audit.received') }];
}
