import { fingerprint } from './sealing';
import type { Vault } from './vault';

export interface Limit {
  name: string;
  attempts: number;
  windowMs: number;
}

/** Counts an attempt in the database, so that all processes share it. Returns how long to wait, or 0. */
export async function countAttempt(
  { db, secret }: Vault,
  limit: Limit,
  who: string,
  now: number,
): Promise<number> {
  const key = fingerprint(secret, limit.name, who);
  await db
    .deleteFrom('throttles')
    .where('key', '=', key)
    .where('resets_at', '<=', now)
    .execute();
  const counted = await db
    .insertInto('throttles')
    .values({ key, attempts: 1, resets_at: now + limit.windowMs })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({ attempts: eb('throttles.attempts', '+', 1) })),
    )
    .returning(['attempts', 'resets_at'])
    .executeTakeFirstOrThrow();
  return counted.attempts > limit.attempts ? counted.resets_at - now : 0;
}

/** Takes back an attempt that succeeded, so that only failures use up the limit. */
export async function refundAttempt(
  { db, secret }: Vault,
  limit: Limit,
  who: string,
): Promise<void> {
  await db
    .updateTable('throttles')
    .set((eb) => ({ attempts: eb('attempts', '-', 1) }))
    .where('key', '=', fingerprint(secret, limit.name, who))
    .execute();
}

export async function forgetAttempts(
  { db, secret }: Vault,
  limits: readonly [limit: Limit, who: string][],
): Promise<void> {
  const keys = limits.map(([{ name }, who]) => fingerprint(secret, name, who));
  await db.deleteFrom('throttles').where('key', 'in', keys).execute();
}
