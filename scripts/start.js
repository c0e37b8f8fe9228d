import { CLI, runTogether } from './lib/run.js';
import { build } from './lib/targets.js';

await build('server', 'web');
await runTogether([
  process.execPath,
  [CLI, 'serve', '--local-billing', ...process.argv.slice(2)],
  { env: { DATA_DIR: process.env.DATA_DIR || '.data' } },
]);
