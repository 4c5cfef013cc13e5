import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { ApiError } from '../../server/errors.js';

const DELAY_MS = 3000;

const switchesSchema = z
  .strictObject({ isDelayed: z.boolean(), isOffline: z.boolean(), isFailing: z.boolean() })
  .partial();

/** Adds /dev/switches, which injects faults into every route outside /dev/. */
export function addFaultSwitches(app) {
  const switches = { isDelayed: false, isOffline: false, isFailing: false };

  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/dev/')) return;
    if (switches.isDelayed) await setTimeout(DELAY_MS);
    if (switches.isOffline) {
      reply.hijack();
      reply.raw.destroy();
    } else if (switches.isFailing) {
      throw new ApiError('internal_error', 'The isFailing switch is on');
    }
  });

  app.get('/dev/switches', async () => switches);
  app.patch('/dev/switches', async ({ body }) =>
    Object.assign(switches, switchesSchema.parse(body)),
  );
}
