import type { InjectOptions } from 'fastify';
import type { OutgoingHttpHeaders } from 'node:http';
import type { DatabaseLocation } from '../db/engine';
import type { Settings } from '../pipeline/services';

/** What a worker process does for one member. */
export interface Jobs {
  answer: (request: InjectOptions) => Promise<Answer>;
  closeDay: (memberId: string) => Promise<void>;
}

export interface Answer {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Buffer;
}

export interface Timed<Result> {
  result: Result;
  cpuMs: number;
}

/** Given as JSON in `WORKER_SETUP`, so that a worker can start while the database is away. Keys are base64. */
export interface WorkerSetup {
  location: DatabaseLocation;
  serverKey: string;
  secret: string;
  epoch: string;
  heapMegabytes: number;
  settings: Omit<Settings, 'log'>;
}
