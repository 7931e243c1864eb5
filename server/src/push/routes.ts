import { pushRegistrationSchema } from '@trivet/domain';
import type { UserContext } from '../context';
import { defineRoute } from '../http/route';

/** A shared device is registered to the user who signed in last. */
async function registerDevice(
  { database, clock, user }: UserContext,
  deviceToken: string,
) {
  const registration = {
    deviceToken,
    userId: user.id,
    registeredAt: clock.getCurrentTime().toISOString(),
  };
  await database
    .insertInto('pushRegistrations')
    .values({ ...registration, orgId: user.orgId })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'deviceToken']).doUpdateSet(registration),
    )
    .execute();
  return registration;
}

export const pushRoutes = [
  defineRoute({
    method: 'post',
    path: '/push/registrations',
    permission: 'viewSiteData',
    status: 201,
    body: pushRegistrationSchema,
    handle: (context, { body }) => registerDevice(context, body.deviceToken),
  }),
];
