import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Services } from '../pipeline/services';
import { sendRefusal } from './errors';
import type { AnyFeature } from './feature';
import { MULTIPART_LIMITS } from './form';
import { JSON_BODY_LIMIT_BYTES, readJsonBodies } from './jsonBody';
import { mountRoutes } from './mountRoutes';
import { refusal } from './refusal';

const REQUEST_TIMEOUT_MS = 5 * 60_000;
const PARAM_MAX_LENGTH = 500;

/** The features' routes and pages. `prepare` runs before any route is added, so that its hooks cover them all. */
export async function buildApi(
  services: Services,
  features: readonly AnyFeature[],
  prepare?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    logger: settings.log ? { stream: settings.log, level: 'warn' } : false,
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: sendRefusal,
    routerOptions: { maxParamLength: PARAM_MAX_LENGTH },
  });
  readJsonBodies(app);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(({ method }) => {
    const cause = `${method} is not served at this address.`;
    throw refusal(404, 'no_route', (texts) => texts.refusals.invalid(cause));
  });
  await app.register(multipart, { limits: MULTIPART_LIMITS });
  await prepare?.(app);
  mountRoutes(app, services, features);
  for (const { pages } of features) {
    if (pages) await app.register(async (scope) => pages(scope, services));
  }
  return app;
}
