import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import workerpool, { type Pool } from 'workerpool';
import { refusal, serverBusy } from '../http/refusal';
import type { Jobs, Timed, WorkerSetup } from './jobs';

const JOB_LIMIT_MS = 120_000;
/** Cancelled work that ends within this spares its worker. */
const CANCEL_GRACE_MS = 1000;
const KILL_AFTER_MS = 100;
const REPLACING_MS = 1000;

export const TOO_HEAVY = 'too_heavy';

/** Processes, since a thread that runs out of memory, or is stopped inside native code, can end the whole server. */
export class WorkerGroup {
  private readonly pool: Pool;

  constructor(
    private readonly count: number,
    setup: WorkerSetup,
  ) {
    // The bundle puts this module and the worker in dist/chunks.
    const script = fileURLToPath(new URL('worker.js', import.meta.url));
    // The pool picks its first idle worker, so a quiet server keeps using the warmest one.
    this.pool = workerpool.pool(script, {
      workerType: 'process',
      minWorkers: count,
      maxWorkers: count,
      workerTerminateTimeout: KILL_AFTER_MS,
      forkOpts: {
        serialization: 'advanced',
        execArgv: [`--max-old-space-size=${setup.heapMegabytes}`],
        env: { ...process.env, WORKER_SETUP: JSON.stringify(setup) },
      },
    });
  }

  get hasRoom(): boolean {
    return this.pool.stats().busyWorkers < this.count;
  }

  async ready(): Promise<void> {
    await Promise.all(
      Array.from({ length: this.count }, () => this.pool.exec('methods')),
    );
  }

  async run(
    name: keyof Jobs,
    input: unknown,
    signal?: AbortSignal,
  ): Promise<Timed<unknown>> {
    const job = this.pool.exec('timed', [name, input]).timeout(JOB_LIMIT_MS);
    let grace: NodeJS.Timeout | undefined;
    const cancel = (): void => {
      grace = setTimeout(() => job.cancel(), CANCEL_GRACE_MS);
    };
    signal?.addEventListener('abort', cancel);
    try {
      return await job;
    } catch (error) {
      if (isNeverStarted(error)) return await this.run(name, input, signal);
      const isPast = isPastLimits(error);
      if (!isPast && !isStopped(error)) throw error;
      // The job keeps its place meanwhile, or another member would wait for the new worker to start.
      await pause(REPLACING_MS);
      throw isPast
        ? refusal(413, TOO_HEAVY, ({ refusals }) => refusals.tooHeavy)
        : serverBusy();
    } finally {
      signal?.removeEventListener('abort', cancel);
      clearTimeout(grace);
    }
  }

  async stop(force: boolean): Promise<void> {
    await this.pool.terminate(force);
  }
}

/** The pool learns that an idle worker has died only by giving it a job. */
function isNeverStarted(error: unknown): boolean {
  return (
    error instanceof workerpool.TerminateError &&
    error.message === 'Worker is terminated'
  );
}

/** A worker that runs out of memory aborts. */
function isPastLimits(error: unknown): boolean {
  return (
    error instanceof workerpool.Promise.TimeoutError ||
    (error instanceof workerpool.TerminateError &&
      /`(SIGABRT|134)`/.test(error.message))
  );
}

function isStopped(error: unknown): boolean {
  return (
    error instanceof workerpool.TerminateError ||
    error instanceof workerpool.Promise.CancellationError
  );
}
