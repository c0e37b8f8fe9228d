import { pathToFileURL } from 'node:url';
import { CLI } from './lib/run.js';
import { build } from './lib/targets.js';

await build('server');
// npm starts scripts in the project's root, but file names are relative to where it was called.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'inspect');
await import(pathToFileURL(CLI));
