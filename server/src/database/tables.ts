import type {
  Alert,
  AuditEntry,
  CheckRecord,
  CorrectiveAction,
  Organisation,
  ReportSubscription,
  Schedule,
  Site,
  SiteClosure,
  SsoSettings,
  StoredInstance,
  TeamMember,
  Template,
  TemplateContent,
  TemplateVersion,
  User,
} from '@trivet/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/** `Entity` with `Columns` added or replaced. A JSON column is written as `JSON.stringify(value)`. */
type Table<Entity, Columns> = Omit<Entity, keyof Columns> & Columns;

type GeneratedId = { id: Generated<string> };

/** A trigger sets `changeXid` to the id of the transaction that last wrote the row. */
type Synced = { changeXid: GeneratedAlways<string> };

type AuditValues = JSONColumnType<AuditEntry['before'], string | null, never>;

export type Tables = {
  organisations: Table<Organisation, GeneratedId>;
  users: Table<User, GeneratedId>;
  signInCodes: {
    email: string;
    codeHash: string;
    attemptCount: Generated<number>;
    expiresAt: string;
  };
  refreshTokens: GeneratedId & {
    userId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    expiresAt: string;
  };
  ssoConnections: {
    orgId: string;
    sso: JSONColumnType<SsoSettings>;
    encryptedClientSecret: string;
  };
  ssoAttempts: {
    stateHash: string;
    orgId: string;
    issuer: string;
    email: string;
    codeChallenge: string;
    /** Set with `subject` and `isEmailVerified` by the provider's callback. */
    codeHash: string | null;
    subject: string | null;
    isEmailVerified: Generated<boolean>;
    expiresAt: string;
  };
  ssoIdentities: {
    userId: string;
    orgId: string;
    issuer: string;
    subject: string;
  };
  rateLimits: { key: string; requestCount: number; expiresAt: string };

  sites: Table<
    Site,
    GeneratedId &
      Synced & { mealServices: JSONColumnType<Site['mealServices']> }
  >;
  siteClosures: Table<SiteClosure, GeneratedId & Synced>;
  teamMembers: Table<TeamMember, GeneratedId & Synced>;
  deviceContacts: { siteId: string; deviceId: string; lastContactAt: string };

  templates: Table<
    Omit<Template, keyof TemplateContent>,
    GeneratedId & Synced & { draft: JSONColumnType<TemplateContent> }
  >;
  templateVersions: Table<
    Omit<TemplateVersion, keyof TemplateContent>,
    Synced & { content: JSONColumnType<TemplateContent> }
  >;

  schedules: Table<
    Schedule,
    GeneratedId & Synced & { generatedThrough: string | null }
  >;
  instances: Table<StoredInstance, Synced>;

  records: Table<
    Omit<CheckRecord, 'syncState' | 'correctiveActions'>,
    Synced & {
      itemResults: JSONColumnType<CheckRecord['itemResults']>;
      coolingReadings: JSONColumnType<CheckRecord['coolingReadings']>;
    }
  >;
  correctiveActions: Table<CorrectiveAction, GeneratedId>;
  photos: { recordId: string; contentType: string; content: Buffer };
  alerts: Table<Alert, Synced & { isEmailed: Generated<boolean> }>;
  pushRegistrations: {
    orgId: string;
    deviceToken: string;
    userId: string;
    registeredAt: string;
  };

  reportSubscriptions: Table<ReportSubscription, GeneratedId>;
  reportDeliveries: {
    subscriptionId: string;
    timezone: string;
    enqueuedAt: string;
  };
  auditEntries: Table<
    AuditEntry,
    GeneratedId & {
      /** Orders entries that share `at`. */
      sequenceNumber: GeneratedAlways<number>;
      orgId: string;
      before: AuditValues;
      after: AuditValues;
    }
  >;
};
