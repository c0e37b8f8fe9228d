import { run } from './lib/run.js';
import { build } from './lib/targets.js';

await build('web', 'pictures');
run(process.execPath, ['dist/pictures/pictures.js']);
