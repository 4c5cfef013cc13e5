import { createDevServer } from './createDevServer.js';
import { seedSampleAccounts } from './sample/seedSampleAccounts.js';

const databaseUrl = process.env.DEV_DATABASE_URL;
const app = await createDevServer({ databaseUrl, isLogging: true });
// Every interface, so that a phone on the same network can connect.
await app.listen({ host: '0.0.0.0', port: Number(process.env.PORT || 4000) });
const { port } = app.server.address();
// PostgreSQL keeps its rows between runs, so only the in-memory storage gets sample accounts.
if (!databaseUrl) await seedSampleAccounts(`http://127.0.0.1:${port}`);
console.log(`Dev server: http://localhost:${port} (trainer console: /trainer)`);
