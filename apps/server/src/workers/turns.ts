import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { serverBusy } from '../http/refusal';

export interface Turn {
  memberId: string;
  /** An upload or a day close. */
  isHeavy: boolean;
  /** Among heavy work that waits, the smallest goes first. */
  size: number;
  /** Takes it out of the queue. */
  signal?: AbortSignal;
}

const LIGHT_WAIT_MS = 15_000;
const HEAVY_WAIT_MS = 120_000;
const COSTLY_FOR_MS = 10 * 60_000;
const COSTLY_MEMBERS = 10_000;

/**
 * Decides whose work runs. A member has one job in hand at a time,
 * and heavy jobs get half of the workers, so some are always left for the rest.
 */
export class Turns {
  private readonly everyone = new PQueue();
  private readonly heavy = new PQueue();
  private readonly own = new Map<string, PQueue>();
  private readonly costly = new LRUCache<string, true>({
    max: COSTLY_MEMBERS,
    ttl: COSTLY_FOR_MS,
  });

  /** `onCrowded` is told when heavy work has to wait, or the last worker is taken. */
  constructor(
    workers: number,
    private readonly onCrowded: () => void,
  ) {
    this.resize(workers);
  }

  resize(workers: number): void {
    this.everyone.concurrency = workers;
    this.heavy.concurrency = Math.floor(workers / 2);
  }

  /** For a while, all of this member's work counts as heavy. */
  markCostly(memberId: string): void {
    this.costly.set(memberId, true);
  }

  async take<Result>(
    turn: Turn,
    work: (isHeavy: boolean) => Promise<Result>,
  ): Promise<Result> {
    turn.signal?.throwIfAborted();
    const { memberId } = turn;
    const isHeavy = turn.isHeavy || this.costly.has(memberId);
    // Aborted only before the work starts: afterwards the queues would free a place that is still in use.
    const waiting = new AbortController();
    const leave = (): void => waiting.abort(serverBusy());
    const timer = setTimeout(leave, isHeavy ? HEAVY_WAIT_MS : LIGHT_WAIT_MS);
    turn.signal?.addEventListener('abort', leave);
    const stopWaiting = (): void => {
      clearTimeout(timer);
      turn.signal?.removeEventListener('abort', leave);
    };
    const { signal } = waiting;
    const start = (): Promise<Result> => {
      stopWaiting();
      this.noteCrowd(this.everyone);
      return work(isHeavy);
    };
    const run = (): Promise<Result> =>
      this.queueOf(memberId).add(() => this.everyone.add(start, { signal }), {
        signal,
      });
    // Heavy work waits apart, so that the member's light work goes on meanwhile.
    const runHeavy = (): Promise<Result> =>
      this.queueOf(`${memberId} heavy`).add(
        () => {
          this.noteCrowd(this.heavy);
          return this.heavy.add(run, { signal, priority: -turn.size });
        },
        { signal },
      );
    return (isHeavy ? runHeavy() : run()).finally(stopWaiting);
  }

  private noteCrowd({ pending, concurrency }: PQueue): void {
    if (pending >= concurrency) this.onCrowded();
  }

  private queueOf(key: string): PQueue {
    const known = this.own.get(key);
    if (known) return known;
    const queue = new PQueue({ concurrency: 1 });
    this.own.set(key, queue);
    return queue.once('idle', () => this.own.delete(key));
  }
}
