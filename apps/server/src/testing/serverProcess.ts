import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { DatabaseLocation } from '../db/engine';
import { dirname } from 'node:path';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Oldest first. */
  workerPids: () => number[];
  /** Everything that it has printed. */
  output: () => string;
  /** Resolves with the exit code once it has ended. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export const CLI = `${process.cwd()}/dist/cli.js`;

/** The environment in which the built command uses this scratch database, and no other. */
export function environmentFor(
  location: DatabaseLocation,
  serverKey: Buffer,
): NodeJS.ProcessEnv {
  return {
    PATH: process.env.PATH,
    SIGN_UPS_PER_HOUR: '1000000',
    SERVER_KEY: serverKey.toString('base64'),
    ...('url' in location
      ? { DATABASE_URL: location.url }
      : { DATA_DIR: dirname(location.file) }),
  };
}

/** The built `finance-habit serve` as a process of its own, on a free loopback port. */
export async function startServerProcess(
  env: NodeJS.ProcessEnv,
  flags: string[] = [],
  command: string = CLI,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    [command, 'serve', '--port', '0', ...flags],
    { env },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const ended = once(child, 'close') as Promise<[number | null]>;
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    ended.then(() => Promise.reject(new Error(output.trim()))),
  ]);
  const workerPids = (): number[] =>
    spawnSync('pgrep', ['-P', String(child.pid)], { encoding: 'utf8' })
      .stdout.split('\n')
      .filter(Boolean)
      .map(Number);
  return {
    url: String(line).slice(String(line).indexOf('http')),
    pid: child.pid as number,
    workerPids,
    output: () => output,
    stop: async (signal = 'SIGTERM') => {
      // As when the machine dies: no worker gets to finish its write.
      const isKilled =
        signal === 'SIGKILL' && (child.exitCode ?? child.signalCode) === null;
      const workers = isKilled ? workerPids().map(String) : [];
      if (isKilled) spawnSync('kill', ['-KILL', String(child.pid), ...workers]);
      else child.kill(signal);
      return (await ended)[0];
    },
  };
}
