import { z } from 'zod';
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
import {
  idSchema,
  optionalNameSchema,
  siteIdsSchema,
} from './validation/fields';

export const syncQuerySchema = z.object({
  since: z.string().optional(),
  /** Comma-separated. Omitted means all of the user's sites, and empty means none. */
  siteIds: z
    .string()
    .transform(text => text.split(',').filter(Boolean))
    .pipe(siteIdsSchema)
    .optional(),
  deviceId: optionalNameSchema,
  /** The site that the device is showing. */
  activeSiteId: idSchema.optional(),
});
export type SyncQuery = z.output<typeof syncQuerySchema>;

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
