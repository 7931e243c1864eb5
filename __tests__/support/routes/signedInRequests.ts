import { ADMIN_REQUESTS } from './adminRequests';
import { MANAGER_REQUESTS } from './managerRequests';
import { STAFF_REQUESTS } from './staffRequests';

/** At least one request for each route that needs a token, with every optional field. */
export const SIGNED_IN_REQUESTS = [
  ...STAFF_REQUESTS,
  ...MANAGER_REQUESTS,
  ...ADMIN_REQUESTS,
];
