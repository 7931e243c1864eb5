import type { Alert } from './alerts/alert';
import type { InstanceWithStatus } from './instances/status';
import type { CheckRecord } from './records/record';
import type { Schedule } from './schedules/schedule';
import type { Site } from './sites/site';
import type { SiteClosure } from './sites/siteClosure';
import type { TeamMember } from './sites/teamMember';
import type { Template, TemplateVersion } from './templates/template';
import type { Organisation } from './users/organisation';
import type { User } from './users/user';

/** One page of `GET /sync`. Each list holds the rows that changed since the request's cursor. */
export type SyncResponse = {
  cursor: string;
  hasMore: boolean;
  /** True on the first page of a snapshot, which replaces the device's cache. Later pages add to it. */
  isFullSnapshot: boolean;
  serverTime: string;
  user: User;
  organisation: Organisation;
  sites: Site[];
  templates: Template[];
  templateVersions: TemplateVersion[];
  schedules: Schedule[];
  siteClosures: SiteClosure[];
  teamMembers: TeamMember[];
  instances: InstanceWithStatus[];
  records: CheckRecord[];
  alerts: Alert[];
};
