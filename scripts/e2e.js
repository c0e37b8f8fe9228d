import { run } from './lib/run.js';
import { build } from './lib/targets.js';

await build('server', 'web');
run('vitest', ['run', '--project', 'e2e', ...process.argv.slice(2)]);
