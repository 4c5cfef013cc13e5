import { createDevServer } from './createDevServer.js';

const app = await createDevServer({ databaseUrl: process.env.DEV_DATABASE_URL, isLogging: true });
// Every interface, so that a phone on the same network can connect.
await app.listen({ host: '0.0.0.0', port: Number(process.env.PORT || 4000) });
console.log(
  `Dev server: http://localhost:${app.server.address().port} (trainer console: /trainer)`,
);
