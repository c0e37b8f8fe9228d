import fs from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';
import { setUp } from './setUp.js';
import { stateOf, unlessFresh } from './staleness.js';
import { exportWeb } from './webBuild.js';

const SHARED_SOURCES = ['package.json', 'package-lock.json', 'packages'];
const SERVER_SOURCES = [...SHARED_SOURCES, 'apps/server'];

const rawImports = {
  name: 'raw',
  setup(build) {
    build.onResolve({ filter: /\?raw$/ }, ({ resolveDir, path }) => ({
      path: join(resolveDir, path.slice(0, -'?raw'.length)),
      suffix: '?raw',
    }));
    build.onLoad({ filter: /\.(css|js|svg)$/ }, ({ path, suffix }) =>
      suffix ? { contents: fs.readFileSync(path), loader: 'text' } : null,
    );
  },
};

async function bundle(entryPoints, outdir, options = {}) {
  const esbuild = await import('esbuild');
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints,
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: [
      'better-sqlite3',
      '@node-rs/argon2',
      'pg-native',
      'playwright-core',
    ],
    plugins: [rawImports],
    logLevel: 'warning',
    banner: {
      js: `#!/usr/bin/env node\nimport { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);`,
    },
    ...options,
  });
}

async function bundleServer() {
  fs.rmSync(join(ROOT, 'dist/chunks'), { recursive: true, force: true });
  await bundle(
    {
      cli: 'apps/server/src/cli/main.ts',
      'chunks/worker': 'apps/server/src/workers/worker.ts',
    },
    'dist',
    {
      splitting: true,
      chunkNames: 'chunks/[name]-[hash]',
    },
  );
}

const TARGETS = {
  server: [SERVER_SOURCES, bundleServer],
  'stand-in': [
    SERVER_SOURCES,
    () =>
      bundle({ standIn: 'apps/server/src/testing/index.ts' }, 'dist/testing'),
  ],
  bench: [
    [...SERVER_SOURCES, 'bench', 'e2e'],
    () => bundle(['bench/main.ts', 'bench/actual.ts'], 'dist/bench'),
  ],
  pictures: [
    [...SERVER_SOURCES, 'e2e'],
    () => bundle(['e2e/support/pictures.ts'], 'dist/pictures'),
  ],
  web: [[...SHARED_SOURCES, 'apps/mobile'], exportWeb],
};

/** Sets up, then builds each named target whose sources have changed. */
export async function build(...names) {
  await setUp();
  for (const name of names) {
    const [sources, make] = TARGETS[name];
    await unlessFresh(`dist/.built-${name}`, stateOf(sources), make);
  }
}
