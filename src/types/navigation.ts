import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  CheckInstance,
  ClosureGroup,
  DateRange,
  ImportKind,
  ListedReportSubscription,
  OrganisationSettings,
  SignUp,
  Site,
  TeamMember,
  Template,
  User,
} from '@trivet/domain';
import type { QueueEntry } from '../sync/queue/queueEntry';
import type { LinkedRecord } from '../records/recordSelectors';
import type { LocalFile } from '../services/Files';

export type SignInStackParamList = {
  SignIn: undefined;
  /** `signUp` carries the organisation form across a new code. */
  CodeEntry: { email: string; signUp?: SignUp };
  OrganisationSetup: { email: string; code: string };
};

export type MainTabParamList = {
  Today: undefined;
  /** Parameters replace the filters. `from` and `to` go together. */
  History: { siteId?: string; from?: string; to?: string } | undefined;
  /** By default, the open alerts of every site. */
  Alerts: { siteId?: string | null; status?: 'open' | 'closed' } | undefined;
  Overview: undefined;
  More: undefined;
};

export type RecordFormParams = {
  record: LinkedRecord;
  checkName: string;
  timezone: string;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  AdhocChoice: { site: Site };
  /** `template` is null for a custom pass/fail check. */
  AdhocDetails: { site: Site; template: Template | null };
  CalendarImport: undefined;
  ClosedDays: undefined;
  /** `siteId` preselects that site alone. */
  ClosureEditor: { group?: ClosureGroup; siteId: string | null };
  CsvImport: { kind: ImportKind };
  KitchenTeam: undefined;
  TeamMemberEditor: { site: Site; member?: TeamMember };
  CopySchedules: { site: Site };
  KitchenSetup: { site: Site };
  NewSchedule: { site: Site; templateId?: string };
  NewTemplate: undefined;
  Organisation: undefined;
  RecordCheck: { instance: CheckInstance; site: Site; customItems?: string[] };
  CorrectRecord: { entry: QueueEntry };
  RecordDetail: { recordId: string };
  RecordEditor: RecordFormParams;
  FurtherAction: RecordFormParams;
  VoidRecord: RecordFormParams;
  Reports: { siteId?: string; range?: DateRange } | undefined;
  ReportViewer: { file: LocalFile; title: string; subtitle: string };
  RecipientEditor: { subscription: ListedReportSubscription } | undefined;
  Schedules: undefined;
  Settings: undefined;
  ServiceTimes: undefined;
  ServiceTimesEditor: { site: Site };
  SiteEditor: { site: Site } | undefined;
  SitePicker: undefined;
  StarterLibrary: undefined;
  Templates: undefined;
  SsoEditor: { organisation: OrganisationSettings };
  UserEditor: { user: User } | undefined;
  UsersAndSites: undefined;
};

export type SignInScreenProps<Name extends keyof SignInStackParamList> =
  NativeStackScreenProps<SignInStackParamList, Name>;

export type MainScreenProps<Name extends keyof MainStackParamList> =
  NativeStackScreenProps<MainStackParamList, Name>;
