import { randomUUID } from 'node:crypto';
import { createDevServer } from '../dev/server/createDevServer.js';

/** Starts the real routes on in-memory storage. Tests share it, and each creates its own users. */
export default async function startTestServer() {
  const server = await createDevServer();
  server.post('/test/trainer-replies', ({ body: { userId, body } }) =>
    server.services.chat.postMessage(userId, { id: randomUUID(), body, fromTrainer: true }),
  );
  process.env.TEST_API_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  // Keeps Node's fetch, which the test members use. Expo's needs a native module.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
  globalThis.testServer = server;
}
