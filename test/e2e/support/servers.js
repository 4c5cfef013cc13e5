import { fileURLToPath } from 'node:url';
import { fastifyStatic } from '@fastify/static';
import { fastify } from 'fastify';
import { createDevServer } from '../../../dev/server/createDevServer.js';

// The output of `npm run build:preview`.
const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Serves the dev API and the exported browser preview on free loopback ports. */
export async function startPreviewServers({ databaseUrl } = {}) {
  const apiServer = await createDevServer({ databaseUrl });
  const previewServer = fastify({ forceCloseConnections: true }).register(fastifyStatic, {
    root: PREVIEW_DIRECTORY,
  });
  const apiUrl = await apiServer.listen({ host: '127.0.0.1', port: 0 });
  const previewOrigin = await previewServer.listen({ host: '127.0.0.1', port: 0 });
  return {
    apiUrl,
    previewUrl: `${previewOrigin}/?apiUrl=${apiUrl}`,
    stopServers: () => Promise.all([apiServer.close(), previewServer.close()]),
  };
}
