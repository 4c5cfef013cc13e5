import { fileURLToPath } from 'node:url';
import { fastifyStatic } from '@fastify/static';
import { fastifyView } from '@fastify/view';
import { Eta } from 'eta';
import { registerTrainerConsole } from '../trainerConsole/index.js';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

/** Registers the HTML pages. Eta escapes every `<%= %>` value. */
export async function registerPages(app) {
  app.register(fastifyView, {
    engine: { eta: new Eta() },
    root: resolvePath('..'),
    production: true,
  });
  app.register(fastifyStatic, { root: resolvePath('assets'), prefix: '/assets/', wildcard: false });
  app.register(registerTrainerConsole, { prefix: '/trainer' });

  app.get('/privacy', async (request, reply) =>
    reply.viewAsync('pages/templates/privacy', { contactEmail: app.config.contactEmail }),
  );
}
