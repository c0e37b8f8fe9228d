import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PAGE_ROOT } from '../session';
import darkStyles from './dark.css?raw';
import styles from './page.css?raw';
import script from './page.js?raw';

export const ASSET_ROOT = `${PAGE_ROOT}/assets`;

const TEXTS = [
  ['page.css', 'text/css', styles],
  ['dark.css', 'text/css', darkStyles],
  ['page.js', 'text/javascript', script],
] as const;

const FONTS = {
  'regular.ttf': '400Regular/Inter_400Regular.ttf',
  'semibold.ttf': '600SemiBold/Inter_600SemiBold.ttf',
};

/** Nothing inline, and nothing from another host. */
export const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  'img-src data:',
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function serveAssets(app: FastifyInstance): void {
  for (const [name, type, text] of TEXTS) {
    app.get(`${ASSET_ROOT}/${name}`, (_request, reply) =>
      reply.type(`${type}; charset=utf-8`).send(text),
    );
  }
  for (const [name, file] of Object.entries(FONTS)) {
    app.get(`${ASSET_ROOT}/${name}`, async (_request, reply) => {
      const { resolve } = createRequire(import.meta.url);
      const font = await readFile(resolve(`@expo-google-fonts/inter/${file}`));
      reply.type('font/ttf').header('cache-control', 'max-age=31536000');
      return reply.send(font);
    });
  }
}
