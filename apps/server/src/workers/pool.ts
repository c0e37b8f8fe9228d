import { fileURLToPath } from 'node:url';
import workerpool, { type Pool } from 'workerpool';
import { refusal, serverBusy } from '../http/refusal';
import type { Jobs, Timed, WorkerSetup } from './jobs';
import { Turns, type Turn } from './turns';

export interface PoolSize {
  count: number;
  heapMegabytes: number;
}

const JOB_LIMIT_MS = 120_000;
const COSTLY_CPU_MS = 1500;
/** Cancelled work that ends within this spares its worker, which takes as long to replace. */
const CANCEL_GRACE_MS = 1000;
const KILL_AFTER_MS = 100;

type ResultOf<Name extends keyof Jobs> = Awaited<ReturnType<Jobs[Name]>>;

/**
 * Runs members' work in other processes. Threads would not do: one that runs out of
 * memory, or is stopped inside native code, can end the whole server.
 */
export class Workers {
  private readonly pool: Pool;
  private readonly turns: Turns;

  constructor(
    private readonly size: PoolSize,
    setup: WorkerSetup,
  ) {
    const { count, heapMegabytes } = size;
    this.turns = new Turns(count);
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
        execArgv: [`--max-old-space-size=${heapMegabytes}`],
        env: { ...process.env, WORKER_SETUP: JSON.stringify(setup) },
      },
    });
  }

  async ready(): Promise<void> {
    await Promise.all(
      Array.from({ length: this.size.count }, () => this.pool.exec('methods')),
    );
  }

  run<Name extends keyof Jobs>(
    name: Name,
    input: Parameters<Jobs[Name]>[0],
    turn: Turn,
  ): Promise<ResultOf<Name>> {
    return this.turns.take<ResultOf<Name>>(
      turn,
      async (): Promise<ResultOf<Name>> => {
        const job = this.pool
          .exec('timed', [name, input])
          .timeout(JOB_LIMIT_MS);
        let grace: NodeJS.Timeout | undefined;
        const cancel = (): void => {
          grace = setTimeout(() => job.cancel(), CANCEL_GRACE_MS);
        };
        // Only an upload: a slow sync must get to its end once, or no retry ever would.
        if (turn.isHeavy) turn.signal?.addEventListener('abort', cancel);
        try {
          const { result, cpuMs } = (await job) as Timed<ResultOf<Name>>;
          if (cpuMs > COSTLY_CPU_MS) this.turns.markCostly(turn.memberId);
          return result;
        } catch (error) {
          if (!isPastLimits(error))
            throw isStopped(error) ? serverBusy() : error;
          this.turns.markCostly(turn.memberId);
          throw refusal(413, 'too_heavy', (t) => t.refusals.tooHeavy);
        } finally {
          turn.signal?.removeEventListener('abort', cancel);
          clearTimeout(grace);
        }
      },
    );
  }

  async stop(): Promise<void> {
    await this.pool.terminate(true);
  }
}

/** A process that runs out of heap aborts. */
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
