import type { Database } from '../db/schema';
import { MemberGone } from './members';
import type { Services } from './services';

const BATCH = 200;
const AT_ONCE = 4;

/** How long a claim lasts. If its process dies, another takes the member after this. */
export const CLAIM_MS = 60_000;

/** Closes the day, or runs Monday 08:00. */
export async function closeDay(
  { members }: Services,
  id: string,
): Promise<void> {
  await members.read(id).catch((error: unknown) => {
    if (!(error instanceof MemberGone)) throw error;
  });
}

/** Has `close` run for every member who is due. Returns how many this process took. */
export async function runDueMembers(
  services: Services,
  onError: (error: unknown) => void,
  signal?: AbortSignal,
  close = (id: string): Promise<void> => closeDay(services, id),
): Promise<number> {
  const { vault, clock } = services;
  let taken = 0;
  async function work(queue: { id: string; due_at: number }[]): Promise<void> {
    for (let due; !signal?.aborted && (due = queue.pop());) {
      if (!(await claim(vault.db, due, clock().getTime()))) continue;
      taken++;
      await close(due.id).catch(onError);
    }
  }
  while (!signal?.aborted) {
    const queue = await vault.db
      .selectFrom('users')
      .select(['id', 'due_at'])
      .where('due_at', '<=', clock().getTime())
      .orderBy('due_at')
      .limit(BATCH)
      .execute();
    if (queue.length === 0) break;
    await Promise.all(Array.from({ length: AT_ONCE }, () => work(queue)));
  }
  return taken;
}

export async function forgetExpired(db: Database, now: number): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await db.deleteFrom('waiting_files').where('expires_at', '<=', now).execute();
  await db.deleteFrom('throttles').where('resets_at', '<=', now).execute();
}

async function claim(
  db: Database,
  due: { id: string; due_at: number },
  now: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ due_at: now + CLAIM_MS })
    .where('id', '=', due.id)
    .where('due_at', '=', due.due_at)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
