import {
  addMinutes,
  type Alert,
  buildAlert,
  buildRecord,
  buildScheduledInstance,
  type CheckInstance,
  type CheckRecord,
  type CoolingReading,
  type CorrectiveActionInput,
  deriveAdhocId,
  deriveId,
  getLocalDate,
  getLocalTime,
  type RecordUpload,
  type Schedule,
  type Site,
  type SiteClosure,
  type TeamMember,
  type Template,
  type TemplateContent,
  type TemplateVersion,
  toInstant,
  type User,
} from '@trivet/domain';

// The defaults refer to each other: one London site with a 0–5 °C fridge check,
// due daily at 10:00 with 30 minutes' grace. The default date is a Monday in GMT.

export const DEFAULT_DATE = '2027-01-11';
export const DEFAULT_DUE_AT = '2027-01-11T10:00:00.000Z';
const CREATED_AT = '2027-01-01T00:00:00.000Z';
const TIMEZONE = 'Europe/London';

const ORG_ID = deriveId('test', 'organisation');
const SITE_ID = deriveId('test', 'site');
const USER_ID = deriveId('test', 'user');
const TEMPLATE_ID = deriveId('test', 'template');

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return deriveAdhocId('test', String(idCount));
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: SITE_ID,
    orgId: ORG_ID,
    name: 'Oakfield Primary',
    timezone: TIMEZONE,
    externalId: null,
    mealServices: [],
    active: true,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    orgId: ORG_ID,
    email: 'sam@caterer.example',
    displayName: 'Sam Carter',
    role: 'staff',
    siteIds: [SITE_ID],
    active: true,
    acceptedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTeamMember(
  overrides: Partial<TeamMember> = {},
): TeamMember {
  return {
    id: createId(),
    siteId: SITE_ID,
    displayName: 'Priya Shah',
    active: true,
    ...overrides,
  };
}

export function buildSiteClosure(
  overrides: Partial<SiteClosure> = {},
): SiteClosure {
  return {
    id: createId(),
    siteId: SITE_ID,
    name: 'Training day',
    startDate: DEFAULT_DATE,
    endDate: DEFAULT_DATE,
    createdAt: CREATED_AT,
    createdBy: USER_ID,
    deletedAt: null,
    ...overrides,
  };
}

const FRIDGE_CONTENT: TemplateContent = {
  name: 'Fridge temperature',
  type: 'temperature',
  category: 'fridge',
  items: [],
  minC: 0,
  maxC: 5,
  coolingStageC: null,
  coolingStageMins: null,
  coolingTargetC: null,
  coolingMaxMins: null,
  correctiveOptions: ['Moved food to another fridge'],
};

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    ...FRIDGE_CONTENT,
    id: TEMPLATE_ID,
    orgId: ORG_ID,
    version: 1,
    status: 'published',
    hasUnpublishedChanges: false,
    revision: 1,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTemplateVersion(
  overrides: Partial<TemplateVersion> = {},
): TemplateVersion {
  return {
    ...FRIDGE_CONTENT,
    templateId: TEMPLATE_ID,
    version: 1,
    publishedAt: CREATED_AT,
    publishedByName: 'Alex Morgan',
    ...overrides,
  };
}

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: deriveId('test', 'schedule'),
    siteId: SITE_ID,
    templateId: TEMPLATE_ID,
    unitLabel: null,
    frequency: 'daily',
    times: ['10:00'],
    weekdays: [],
    intervalWeeks: 1,
    startDate: '2027-01-01',
    graceMins: 30,
    runsWhenClosed: false,
    active: true,
    effectiveFrom: CREATED_AT,
    ...overrides,
  };
}

/** Takes `dueAt`, or `localDate` and `localTime`, and derives the others, `id` and `missedAfter`. */
export function buildInstance(
  overrides: Partial<CheckInstance> = {},
): CheckInstance {
  const { dueAt = DEFAULT_DUE_AT, graceMins = 30 } = overrides;
  const localDate = overrides.localDate ?? getLocalDate(dueAt, TIMEZONE);
  const localTime = overrides.localTime ?? getLocalTime(dueAt, TIMEZONE);
  const occurrence = {
    localDate,
    localTime,
    dueAt: overrides.dueAt ?? toInstant(localDate, localTime, TIMEZONE),
  };
  return {
    ...buildScheduledInstance(buildSchedule({ graceMins }), occurrence, 1),
    ...overrides,
  };
}

export function buildCorrectiveActionInput(
  overrides: Partial<CorrectiveActionInput> = {},
): CorrectiveActionInput {
  return {
    action: 'Moved food to another fridge',
    responsible: 'Sam Carter',
    recheckValueC: null,
    recheckDueAt: null,
    ...overrides,
  };
}

/** `valuesByMinute` maps minutes after `startedAt` to °C, such as `{ 0: 75, 90: 21 }`. */
export function buildCoolingReadings(
  valuesByMinute: Record<number, number>,
  startedAt = DEFAULT_DUE_AT,
): CoolingReading[] {
  return Object.entries(valuesByMinute).map(([minute, valueC]) => ({
    at: addMinutes(startedAt, Number(minute)),
    valueC,
    enteredAt: null,
  }));
}

/** A passing reading, taken when its instance is due. */
export function buildRecordUpload(
  overrides: Partial<RecordUpload> = {},
): RecordUpload {
  const instance = overrides.instance ?? buildInstance();
  return {
    id: createId(),
    instance,
    userId: USER_ID,
    teamMemberId: null,
    deviceTime: instance.dueAt,
    lastServerTime: null,
    itemResults: [],
    valueC: 3,
    coolingReadings: [],
    skipReason: null,
    probe: null,
    dishOrSupplier: null,
    note: null,
    correctiveAction: null,
    photoBase64: null,
    ...overrides,
  };
}

/** A synced pass for the default instance. */
export function buildCheckRecord(
  overrides: Partial<CheckRecord> = {},
): CheckRecord {
  const { id, displayName } = buildUser();
  const record = buildRecord(buildRecordUpload(), {
    userName: displayName,
    teamMemberName: null,
    uploadedBy: id,
    uploadedByName: displayName,
    deviceId: 'kitchen-tablet',
    serverTime: DEFAULT_DUE_AT,
    outcome: 'pass',
    flags: [],
  });
  return { ...record, ...overrides };
}

/** An open missed alert for the default instance. */
export function buildOpenAlert(overrides: Partial<Alert> = {}): Alert {
  const { id, siteId, missedAfter } = buildInstance();
  const alert = buildAlert({
    siteId,
    kind: 'missed',
    refId: id,
    instanceId: id,
    createdAt: missedAfter,
    ...overrides,
  });
  return { ...alert, ...overrides };
}
