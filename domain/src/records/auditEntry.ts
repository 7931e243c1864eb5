export type AuditAction = 'create' | 'edit' | 'delete' | 'publish' | 'void';

export type AuditEntity =
  | 'organisation'
  | 'site'
  | 'user'
  | 'template'
  | 'schedule'
  | 'site_closure'
  | 'team_member'
  | 'record'
  | 'corrective_action'
  | 'alert'
  | 'report_subscription';

export type AuditEntry = {
  id: string;
  entity: AuditEntity;
  entityId: string;
  userId: string;
  userName: string;
  action: AuditAction;
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
  at: string;
};
