import fastifyHelmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { scheduleCleanup } from './cleanup.js';
import { handleError, handleUnknownRoute } from './errorHandler.js';
import { ApiError } from './errors.js';
import { createLoggerOptions } from './logging.js';
import { registerPages } from './pages/index.js';
import { registerApiRoutes } from './routes/index.js';
import { createServices } from './services/index.js';

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/**
 * Returns the Fastify app, not yet listening. `dependencies` holds:
 * - `repositories`: see repositories/index.js.
 * - `mailer.sendSignInCode({ email, code })`: rejects unless the mail was accepted.
 * - `verifyIdentityToken({ provider, identityToken })`: `{ subject, verifiedEmail }` or null.
 * - `verifyPurchase({ userId, purchaseToken })`: `{ productId, expiresAt, inTrial }` or null.
 * - `clock.getNowMs()`.
 * - `config`: see config.js.
 */
export function createApp(dependencies) {
  const { repositories, clock, config } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(config.logLevel),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.decorate('config', config);
  app.decorate('services', createServices(dependencies));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  app.register(fastifyHelmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  // Applies to the routes that opt in with `config: { rateLimit: {} }`.
  app.register(fastifyRateLimit, {
    global: false,
    max: config.signInLimitPerIp,
    timeWindow: '1 hour',
    errorResponseBuilder: (request, { max }) =>
      new ApiError('rate_limited', `The limit is ${max} requests per IP address per hour`),
  });
  app.register(registerApiRoutes);
  app.register(registerPages);
  app.register(scheduleCleanup, { repositories, clock });
  return app;
}
