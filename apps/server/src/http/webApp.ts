import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.gz)?$/;

export async function serveWebApp(
  app: FastifyInstance,
  root: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
