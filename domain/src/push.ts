import { z } from 'zod';
import { nameSchema } from './validation/fields';

export const PUSH_HEARTBEAT_INTERVAL_MS = 25_000;

export const PUSH_CLOSE_CODES = {
  serverStopping: 1001,
  tokenExpired: 4401,
  userDeactivated: 4403,
} as const;

export const PUSHED_ALERT_KINDS = ['fail', 'overdue'] as const;

export const pushRegistrationSchema = z.object({ deviceToken: nameSchema });

const pushedAlertSchema = z.object({
  id: z.string(),
  kind: z.enum(PUSHED_ALERT_KINDS),
  refId: z.string(),
  siteId: z.string(),
  siteName: z.string(),
  checkName: z.string(),
  /** The failed reading, if it was a temperature. */
  valueC: z.number().nullable(),
  /** The device that recorded the fail. */
  deviceId: z.string().nullable(),
});
export type PushedAlert = z.output<typeof pushedAlertSchema>;

export const pushMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('change'),
    siteIds: z.array(z.string()),
    /** A site, a template or the user's own account changed. Every device holds these. */
    hasConfigurationChanged: z.boolean(),
  }),
  z.object({ type: z.literal('alerts'), alerts: z.array(pushedAlertSchema) }),
]);
export type PushMessage = z.output<typeof pushMessageSchema>;
