import { appliedEdits } from '../db/collections/profile';
import { Draft } from '../db/draft';
import type { Member } from '../db/member';
import type { MemberStore } from '../db/memberStore';
import { applyEdit, type Edit } from './applyEdit';
import { isOutdated } from './rulesVersion';

export type Clock = () => Date;

export class MemberGone extends Error {}
export class MemberBusy extends Error {}

const WRITE_ATTEMPTS = 8;
const REMEMBERED_EDITS = 100;

/** Reads and writes members, always brought up to the present first. */
export class Members {
  private readonly queues = new Map<string, Promise<unknown>>();

  constructor(
    readonly store: MemberStore,
    private readonly clock: Clock,
  ) {}

  /** Catches up a day close that the scheduler has not reached yet. */
  async read(id: string): Promise<Member> {
    const member = await this.load(id);
    const isDue =
      member.profile.dueAt <= this.clock().getTime() || isOutdated(member);
    return isDue ? this.write(id, () => undefined) : member;
  }

  /** Applies the edit, derives the rest and commits both or neither. */
  write(id: string, edit: Edit, idempotencyKey?: string): Promise<Member> {
    // The version check alone is safe. Queueing only spares this process work that it would redo.
    const previous = this.queues.get(id) ?? Promise.resolve();
    const result = previous.then(() => this.attempt(id, edit, idempotencyKey));
    const settled: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => this.queues.get(id) === settled && this.queues.delete(id));
    this.queues.set(id, settled);
    return result;
  }

  private async attempt(id: string, edit: Edit, key?: string): Promise<Member> {
    for (let attempt = 0; attempt < WRITE_ATTEMPTS; attempt++) {
      const member = await this.load(id);
      const applied = member.view(appliedEdits) ?? [];
      if (key && applied.includes(key)) return member;
      const draft = new Draft(member);
      await applyEdit(draft, this.clock(), edit);
      if (key) {
        draft.set(appliedEdits, [...applied, key].slice(-REMEMBERED_EDITS));
      }
      const saved = await this.store.commit(draft);
      if (saved) return saved;
    }
    throw new MemberBusy();
  }

  private async load(id: string): Promise<Member> {
    const member = await this.store.load(id);
    if (!member) throw new MemberGone();
    return member;
  }
}
