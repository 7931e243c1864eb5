// The columns of each domain entity. Unlike selectAll(), they leave out internal
// columns such as changeXid.

export const SITE_COLUMNS = [
  'id',
  'orgId',
  'name',
  'timezone',
  'externalId',
  'mealServices',
  'active',
] as const;

export const USER_COLUMNS = [
  'id',
  'orgId',
  'email',
  'displayName',
  'role',
  'siteIds',
  'active',
  'acceptedAt',
] as const;

export const SITE_CLOSURE_COLUMNS = [
  'id',
  'siteId',
  'name',
  'startDate',
  'endDate',
  'createdAt',
  'createdBy',
  'deletedAt',
] as const;

export const TEAM_MEMBER_COLUMNS = [
  'id',
  'siteId',
  'displayName',
  'active',
] as const;

export const SCHEDULE_COLUMNS = [
  'id',
  'siteId',
  'templateId',
  'unitLabel',
  'frequency',
  'times',
  'weekdays',
  'intervalWeeks',
  'startDate',
  'graceMins',
  'runsWhenClosed',
  'active',
  'effectiveFrom',
] as const;

export const INSTANCE_COLUMNS = [
  'id',
  'siteId',
  'templateId',
  'templateVersion',
  'scheduleId',
  'recheckOfRecordId',
  'adhocReason',
  'name',
  'unitLabel',
  'location',
  'localDate',
  'localTime',
  'dueAt',
  'graceMins',
  'missedAfter',
  'startedAt',
  'cancelledAt',
  'completedRecordId',
  'outcome',
  'isLate',
] as const;

export const ALERT_COLUMNS = [
  'id',
  'siteId',
  'kind',
  'refId',
  'instanceId',
  'createdAt',
  'ackBy',
  'ackByName',
  'ackAt',
  'resolvedAt',
] as const;

/** For SQL text, which Kysely's CamelCasePlugin does not convert. */
export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}
