import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'apps/mobile');
export const CLI = join(ROOT, 'dist/cli.js');

function optionsFor(command, { env, ...options }) {
  return {
    cwd: ROOT,
    // On Windows npm and its tools are batch files.
    shell: process.platform === 'win32' && command !== process.execPath,
    ...options,
    env: {
      ...process.env,
      PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  };
}

/** Runs a step to its end, and exits as it did if it failed. */
export function run(command, args, options = {}) {
  const { status, error } = spawnSync(
    command,
    args,
    optionsFor(command, { stdio: 'inherit', ...options }),
  );
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** As `run`, but off standard output, which belongs to the command being set up. */
export function runQuietly(command, args, options = {}) {
  run(command, args, { stdio: ['ignore', 2, 2], ...options });
}

/** Runs long-lived commands until one ends or this process is told to stop, then stops them all. */
export async function runTogether(...commands) {
  const children = commands.map(([command, args, options = {}]) =>
    spawn(command, args, optionsFor(command, { stdio: 'inherit', ...options })),
  );
  const stopAll = () => children.forEach((child) => child.kill());
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
  const exits = children.map((child) => once(child, 'exit'));
  const [status] = await Promise.race(exits);
  stopAll();
  await Promise.all(exits);
  process.exitCode = status ?? 0;
}
