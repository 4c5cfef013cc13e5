import { MAX_SYNC_BATCH_SIZE } from '@quickfire/domain';
import { z } from 'zod';

// A full batch of plans, the largest record type, takes about 2 MB.
const MAX_PUSH_BYTES = 3 * 1024 * 1024;

const pullSchema = z.object({ since: z.coerce.number().int().min(0).default(0) });
// The service validates each change, so that an invalid one does not block the others.
const pushSchema = z.object({
  changes: z.array(z.looseObject({ type: z.string(), id: z.string() })).max(MAX_SYNC_BATCH_SIZE),
});

export async function registerSyncRoutes(app) {
  const { sync } = app.services;

  app.get('/sync', async ({ user, query }) =>
    sync.pullChanges(user, pullSchema.parse(query).since),
  );

  app.post('/sync', { bodyLimit: MAX_PUSH_BYTES }, async ({ user, body }) =>
    sync.pushChanges(user.id, pushSchema.parse(body).changes),
  );
}
