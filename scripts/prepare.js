// npm runs this for `npm pack` and for an install from git, which both need the build.
// It also runs it for `npm ci`, where the command that follows builds only what it needs.
import { build } from './lib/targets.js';

if (process.env.npm_command !== 'ci') await build('server', 'web');
