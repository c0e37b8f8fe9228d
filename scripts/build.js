import { build } from './lib/targets.js';

const named = process.argv.slice(2);
await build(...(named.length > 0 ? named : ['server', 'web']));
