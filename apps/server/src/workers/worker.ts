import workerpool from 'workerpool';
import { connect } from '../db/engine';
import { PATIENCE_MS } from '../db/vault';
import { features } from '../features';
import { buildApi } from '../http/api';
import { closeDay } from '../pipeline/dayClose';
import { createServices } from '../pipeline/services';
import type { Jobs, Timed, WorkerSetup } from './jobs';
import { guardMemory } from './memoryGuard';

/** Node itself, and a few copies of the largest upload. */
const OUTSIDE_HEAP_MEGABYTES = 256;

// Ctrl-C reaches every process, and the server still needs this one for the requests in hand.
process.on('SIGINT', () => undefined);

const setup = JSON.parse(process.env.WORKER_SETUP ?? '') as WorkerSetup;
guardMemory(2 * setup.heapMegabytes + OUTSIDE_HEAP_MEGABYTES);
const services = createServices(
  {
    db: await connect(setup.location, PATIENCE_MS),
    serverKey: Buffer.from(setup.serverKey, 'base64'),
    secret: Buffer.from(setup.secret, 'base64'),
    epoch: setup.epoch,
  },
  () => new Date(),
  { ...setup.settings, log: process.stderr },
);
const api = await buildApi(services, features);
// Answering once loads what Fastify would otherwise load for the first member.
await api.inject('/me');

const jobs: Jobs = {
  async answer(request) {
    const { statusCode, headers, rawPayload } = await api.inject(request);
    const { connection: _ownToThisHop, ...passed } = headers;
    return { status: statusCode, headers: passed, body: rawPayload };
  },
  closeDay: (memberId) => closeDay(services, memberId),
};

workerpool.worker({
  async timed(name: keyof Jobs, input: never): Promise<Timed<unknown>> {
    const before = process.cpuUsage();
    const result = await jobs[name](input);
    return { result, cpuMs: process.cpuUsage(before).user / 1000 };
  },
});
