import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { checkWritable } from '../db/engine';
import type { Services, Settings } from '../pipeline/services';
import { buildApi } from './api';
import type { AnyFeature } from './feature';
import { serveWebApp } from './webApp';

/** The API with all that facing a network needs. `addHooks` runs before any route is added. */
export async function buildServer(
  services: Services,
  features: readonly AnyFeature[],
  addHooks: (app: FastifyInstance) => void,
): Promise<FastifyInstance> {
  const { settings, vault } = services;
  const app = await buildApi(services, features, async (bare) => {
    addHooks(bare);
    await addHeaders(bare, settings);
  });
  app.get('/health', () => ({ status: 'alive' }));
  app.get('/health/ready', async () => {
    await checkWritable(vault.db);
    return { status: 'ready' };
  });
  let openApi: object | undefined;
  app.get(
    '/openapi.json',
    async () => (openApi ??= (await import('./openApi')).openApiDocument()),
  );
  if (settings.webRoot) await serveWebApp(app, settings.webRoot);
  return app;
}

async function addHeaders(
  app: FastifyInstance,
  { allowedOrigin }: Settings,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Upgrading would break plain HTTP on a home network.
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other subdomains are not ours to bind to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    // The app keeps a handle on the linking window, to close it.
    crossOriginOpenerPolicy: false,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
  if (allowedOrigin) {
    await app.register(cors, {
      origin: allowedOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
}
