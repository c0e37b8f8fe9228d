import { Refusal } from '../http/refusal';
import type { Jobs, WorkerSetup } from './jobs';
import { Turns, type Turn } from './turns';
import { TOO_HEAVY, WorkerGroup } from './workerGroup';

/** One for a member's long job, and one for everyone else. */
export const RESIDENT_WORKERS = 2;

const COSTLY_CPU_MS = 1000;
const RELIEF_IDLE_MS = 5 * 60_000;

type ResultOf<Name extends keyof Jobs> = Awaited<ReturnType<Jobs[Name]>>;

/** Runs members' work in other processes. All but two of them run only while the server is crowded. */
export class Workers {
  private readonly turns = new Turns(RESIDENT_WORKERS, () => this.relieve());
  private readonly resident: WorkerGroup;
  private relief?: {
    group: WorkerGroup;
    isReady: boolean;
    end: NodeJS.Timeout;
  };

  constructor(
    private readonly most: number,
    private readonly setup: WorkerSetup,
  ) {
    this.resident = new WorkerGroup(RESIDENT_WORKERS, setup);
  }

  ready(): Promise<void> {
    return this.resident.ready();
  }

  async run<Name extends keyof Jobs>(
    name: Name,
    input: Parameters<Jobs[Name]>[0],
    turn: Turn,
  ): Promise<ResultOf<Name>> {
    // Only an upload is stopped midway: a slow sync must get to its end once, or no retry ever would.
    const signal = turn.isHeavy ? turn.signal : undefined;
    const { result } = await this.turns.take(turn, async (isHeavy) => {
      try {
        const timed = await this.groupFor(isHeavy).run(name, input, signal);
        if (timed.cpuMs > COSTLY_CPU_MS) this.turns.markCostly(turn.memberId);
        return timed;
      } catch (error) {
        const isTooHeavy = error instanceof Refusal && error.code === TOO_HEAVY;
        if (isTooHeavy) this.turns.markCostly(turn.memberId);
        throw error;
      }
    });
    return result as ResultOf<Name>;
  }

  async stop(): Promise<void> {
    await Promise.all([
      this.resident.stop(true),
      this.relief?.group.stop(true),
    ]);
  }

  // Heavy work prefers the relief, which leaves the warm workers to the quick requests.
  private groupFor(isHeavy: boolean): WorkerGroup {
    const { relief, resident } = this;
    if (!relief?.isReady || !relief.group.hasRoom) return resident;
    if (!isHeavy && resident.hasRoom) return resident;
    relief.end.refresh();
    return relief.group;
  }

  private relieve(): void {
    if (this.relief || this.most === RESIDENT_WORKERS) return;
    const group = new WorkerGroup(this.most - RESIDENT_WORKERS, this.setup);
    const end = setTimeout(() => {
      this.relief = undefined;
      this.turns.resize(RESIDENT_WORKERS);
      void group.stop(false);
    }, RELIEF_IDLE_MS);
    const relief = (this.relief = { group, isReady: false as boolean, end });
    group.ready().then(
      () => {
        relief.isReady = true;
        this.turns.resize(this.most);
      },
      // They have printed why. The resident workers go on, and a later crowd tries again.
      () => undefined,
    );
  }
}
