import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { Storage } from '../cli/environment';
import { newKey } from '../db/sealing';
import { openVault, type Vault } from '../db/vault';
import { features } from '../features';
import { buildServer } from '../http/server';
import {
  createServices,
  type Services,
  type Settings,
} from '../pipeline/services';
import { TestMember, type SignUpDetails } from './client';
import { scratchDatabase } from './databases';
import { Faults, type Fault } from './faults';

export interface StandInOptions extends Partial<Settings> {
  /** An ISO instant at which the clock stands still. Without one it is the real clock. */
  now?: string;
  /** Also serves the web build in dist/web. */
  web?: boolean;
  /** Uses a file, so that `restart` reopens the database too. */
  onDisk?: boolean;
  /** Opens a database that the test made, in place of a scratch one. */
  storage?: Storage;
  /** Shares another stand-in's open database. A second SQLite connection in one thread would deadlock. */
  vault?: Vault;
}

export interface StandIn {
  url: string;
  readonly services: Services;
  /** The route key of every request received, in order. */
  requests: string[];
  /** Days that this closes are caught up on each member's next request. */
  setNow: (instant: string) => void;
  inject: (fault: Fault) => void;
  clearFaults: () => void;
  signUp: (details?: SignUpDetails) => Promise<TestMember>;
  /** Stops and starts on the same port, keeping nothing but the database. */
  restart: () => Promise<void>;
  close: () => Promise<void>;
}

/** The real server on a scratch database, with a settable clock and injected faults. */
export async function startStandIn(
  options: StandInOptions = {},
): Promise<StandIn> {
  const database = await databaseFor(options);
  const faults = new Faults();
  const settings: Settings = {
    localBilling: true,
    signUpsPerHour: Infinity,
    webRoot: options.web ? `${process.cwd()}/dist/web` : undefined,
    log: process.stderr,
    ...options,
  };
  let now = options.now;
  const clock = (): Date => (now ? new Date(now) : new Date());
  let services = createServices(await database.open(), clock, settings);

  async function listen(port: number): Promise<FastifyInstance> {
    const started = await buildServer(services, features, (server) => {
      faults.wrap(server);
      server.addHook('preClose', async () =>
        server.server.closeAllConnections(),
      );
    });
    await started.listen({ host: '127.0.0.1', port });
    return started;
  }
  let app = await listen(0);
  const { port } = app.server.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    get services() {
      return services;
    },
    requests: faults.requests,
    setNow: (instant) => {
      now = instant;
    },
    inject: (fault) => faults.inject(fault),
    clearFaults: () => faults.clear(),
    signUp: (details) => TestMember.signUp(url, details),
    restart: async () => {
      await app.close();
      services = createServices(await database.open(), clock, settings);
      app = await listen(port);
      // Lets clients in this process notice that their kept-alive connections closed.
      await pause(50);
    },
    close: async () => {
      await app.close();
      await database.close();
    },
  };
}

interface Database {
  /** Opens it again on each call, unless that would lose it. */
  open: () => Promise<Vault>;
  close: () => Promise<void>;
}

async function databaseFor(options: StandInOptions): Promise<Database> {
  const { vault: shared, storage, onDisk = false } = options;
  if (shared) return { open: async () => shared, close: async () => undefined };
  const { location, drop } = storage
    ? { ...storage, drop: undefined }
    : await scratchDatabase(onDisk);
  const keySource = storage?.keySource ?? {
    base64: newKey().toString('base64'),
  };
  const isInMemory = 'file' in location && location.file === ':memory:';
  let vault: Vault | undefined;
  return {
    open: async () => {
      if (vault && isInMemory) return vault;
      await vault?.db.destroy();
      return (vault = await openVault(location, keySource));
    },
    close: async () => {
      await vault?.db.destroy();
      await drop?.();
    },
  };
}
