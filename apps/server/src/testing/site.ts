import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DatabaseLocation } from '../db/engine';
import { newKey } from '../db/sealing';
import { scratchDatabase, type ScratchDatabase } from './databases';
import {
  environmentFor,
  startServerProcess,
  type ServerProcess,
} from './serverProcess';

/** An installation of the built command: a database, its key and a folder for files. */
export interface Site {
  location: DatabaseLocation;
  serverKey: Buffer;
  env: NodeJS.ProcessEnv;
  folder: string;
  serve: (...flags: string[]) => Promise<ServerProcess>;
  /** Ends its servers and removes everything. */
  close: () => Promise<void>;
}

export async function openSite(
  database: Promise<ScratchDatabase> = scratchDatabase(true),
  serverKey: Buffer = newKey(),
): Promise<Site> {
  const { location, drop } = await database;
  const folder = await mkdtemp(join(tmpdir(), 'finance-habit-'));
  const env = environmentFor(location, serverKey);
  const servers: ServerProcess[] = [];
  return {
    location,
    serverKey,
    env,
    folder,
    serve: async (...flags) => {
      const server = await startServerProcess(env, flags);
      servers.push(server);
      return server;
    },
    close: async () => {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await drop();
      await rm(folder, { recursive: true });
    },
  };
}
