import { fastifyCors } from '@fastify/cors';
import { systemClock } from '../../server/adapters/systemClock.js';
import { createApp } from '../../server/app.js';
import { createPool, migrateDatabase } from '../../server/database.js';
import { createPostgresRepositories } from '../../server/repositories/index.js';
import { createDevMailer } from './devMailer.js';
import { registerDevSignInRoutes } from './devSignInRoutes.js';
import { verifyFakePurchase } from './fakePurchases.js';
import { addFaultSwitches } from './faultSwitches.js';
import { createMemoryRepositories } from './repositories/index.js';

const DEV_CONFIG = {
  secretKey: 'quickfire-development-secret-key',
  // Avatar URLs are paths, because a phone and the browser preview use different hosts.
  publicUrl: '',
  trustedProxies: [],
  trainerEmails: ['trainer@example.com'],
  signInLimitPerIp: 1_000_000,
};

async function openStorage(databaseUrl) {
  if (!databaseUrl) return { repositories: createMemoryRepositories(), pool: null };
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  return { repositories: createPostgresRepositories(pool), pool };
}

/**
 * Resolves to the Fastify app, not yet listening. Storage is in memory unless `databaseUrl` is set.
 * `isLogging` prints sign-in codes and server errors.
 */
export async function createDevServer({ databaseUrl, isLogging = false } = {}) {
  const { repositories, pool } = await openStorage(databaseUrl);
  const mailer = createDevMailer({ isLogging });
  const app = createApp({
    repositories,
    mailer,
    // No Apple or Google audience is configured in development.
    verifyIdentityToken: async () => null,
    verifyPurchase: verifyFakePurchase,
    clock: systemClock,
    config: { ...DEV_CONFIG, logLevel: isLogging ? 'warn' : 'silent' },
  });
  app.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
  });
  addFaultSwitches(app);
  app.register(registerDevSignInRoutes, { mailer });
  app.addHook('onClose', async () => pool?.end());
  return app;
}
