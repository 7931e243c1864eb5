import { alertRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { healthRoutes } from './health/routes';
import { historyRoutes } from './history/routes';
import type { Route } from './http/route';
import { importRoutes } from './imports/routes';
import { organisationRoutes } from './organisation/routes';
import { overviewRoutes } from './overview/routes';
import { pushRoutes } from './push/routes';
import { recordDetailRoutes } from './records/detail/routes';
import { recordRoutes } from './records/routes';
import { reportRoutes } from './reports/routes';
import { reportSubscriptionRoutes } from './reportSubscriptions/routes';
import { scheduleRoutes } from './schedules/routes';
import { siteClosureRoutes } from './siteClosures/routes';
import { siteRoutes } from './sites/routes';
import { ssoRoutes } from './sso/routes';
import { syncRoutes } from './sync/routes';
import { teamMemberRoutes } from './teamMembers/routes';
import { templateRoutes } from './templates/routes';
import { userRoutes } from './users/routes';

export const ROUTES: Route[] = [
  ...alertRoutes,
  ...authRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...importRoutes,
  ...organisationRoutes,
  ...overviewRoutes,
  ...pushRoutes,
  ...recordDetailRoutes,
  ...recordRoutes,
  ...reportRoutes,
  ...reportSubscriptionRoutes,
  ...scheduleRoutes,
  ...siteClosureRoutes,
  ...siteRoutes,
  ...ssoRoutes,
  ...syncRoutes,
  ...teamMemberRoutes,
  ...templateRoutes,
  ...userRoutes,
];
