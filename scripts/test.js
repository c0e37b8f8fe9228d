import { MOBILE, run } from './lib/run.js';
import { build } from './lib/targets.js';

await build('server', 'stand-in');
run('vitest', ['run', '--project', 'core', '--project', 'server']);
run('jest', [], { cwd: MOBILE });
