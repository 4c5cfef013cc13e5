import closeWithGrace from 'close-with-grace';
import { createIdentityTokenVerifier } from './adapters/identityTokenVerifier.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { createApp } from './app.js';
import { readConfig } from './config.js';
import { createPool, migrateDatabase } from './database.js';
import { createPostgresRepositories } from './repositories/index.js';

/** No store is integrated, so no purchase token can be proven genuine. */
async function rejectPurchase() {
  return null;
}

async function startServer() {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const pool = createPool(config.databaseUrl);
  const app = createApp({
    repositories: createPostgresRepositories(pool),
    mailer: createSmtpMailer(config),
    verifyIdentityToken: createIdentityTokenVerifier(config),
    verifyPurchase: rejectPurchase,
    clock: systemClock,
    config,
  });
  closeWithGrace({ logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    await app.close();
    await pool.end();
  });
  await app.listen({ host: config.host, port: config.port });
}

try {
  await startServer();
} catch (error) {
  console.error(`The server failed to start:\n${error.message || error.code}`);
  process.exit(1);
}
