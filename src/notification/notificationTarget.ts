import { z } from 'zod';

export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({
    screen: z.literal('check'),
    siteId: z.string(),
    instanceId: z.string(),
  }),
  z.object({ screen: z.literal('alerts') }),
]);

/** A notification's `data`: what a press on it opens. */
export type NotificationTarget = z.output<typeof notificationTargetSchema>;
