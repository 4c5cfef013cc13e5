import { fastifyCookie } from '@fastify/cookie';
import { fastifyCsrfProtection } from '@fastify/csrf-protection';
import { fastifyFormbody } from '@fastify/formbody';
import { getCookieOptions } from './cookies.js';
import { renderErrorPage } from './errorPage.js';
import { registerSignInRoutes } from './signInRoutes.js';
import { registerThreadRoutes } from './threadRoutes.js';

export async function registerTrainerConsole(app) {
  await app.register(fastifyCookie, { secret: app.config.secretKey });
  await app.register(fastifyCsrfProtection, {
    cookieOpts: { ...getCookieOptions(app.config), signed: true },
  });
  await app.register(fastifyFormbody);
  app.setErrorHandler(renderErrorPage);

  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') app.csrfProtection(request, reply, done);
    else done();
  });
  app.addHook('preHandler', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    reply.locals = { csrfToken: reply.generateCsrf() };
  });

  app.register(registerSignInRoutes);
  app.register(registerThreadRoutes);
}
