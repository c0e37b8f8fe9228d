import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Services } from '../pipeline/services';
import { sendRefusal } from './errors';
import type { AnyFeature } from './feature';
import { MULTIPART_LIMITS } from './form';
import { readJsonBodies } from './jsonBody';
import { mountRoutes } from './mountRoutes';
import { openApiDocument } from './openApi';
import { refusal } from './refusal';
import { serveWebApp } from './webApp';

export const JSON_BODY_LIMIT_BYTES = 64 * 1024;

const REQUEST_TIMEOUT_MS = 5 * 60_000;
const PARAM_MAX_LENGTH = 500;

/** `prepare` runs before any route is added, so that its hooks cover them all. */
export async function buildServer(
  services: Services,
  features: readonly AnyFeature[],
  prepare?: (app: FastifyInstance) => void,
): Promise<FastifyInstance> {
  const { settings, vault } = services;
  const app = Fastify({
    logger: settings.log ? { stream: settings.log, level: 'warn' } : false,
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: sendRefusal,
    routerOptions: { maxParamLength: PARAM_MAX_LENGTH },
  });
  prepare?.(app);
  readJsonBodies(app);
  await app.register(multipart, { limits: MULTIPART_LIMITS });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(({ method }) => {
    const cause = `${method} is not served at this address.`;
    throw refusal(404, 'no_route', (texts) => texts.refusals.invalid(cause));
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Upgrading would break plain HTTP on a home network.
        upgradeInsecureRequests: null,
      },
    },
    // The app keeps a handle on the linking window, to close it.
    crossOriginOpenerPolicy: false,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
  if (settings.allowedOrigin) {
    await app.register(cors, {
      origin: settings.allowedOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }

  app.get('/health', () => ({ status: 'alive' }));
  app.get('/health/ready', async () => {
    await vault.db.selectFrom('site').select('id').execute();
    return { status: 'ready' };
  });
  let openApi: object | undefined;
  app.get('/openapi.json', () => (openApi ??= openApiDocument()));
  mountRoutes(app, services, features);
  for (const { pages } of features) {
    if (pages) await app.register(async (scope) => pages(scope, services));
  }
  if (settings.webRoot) await serveWebApp(app, settings.webRoot);
  return app;
}
