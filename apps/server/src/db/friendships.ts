import { newId } from './ids';
import type { Database, Tables } from './schema';

export type Friendship = Tables['friendships'];

export function otherIn(friendship: Friendship, memberId: string): string {
  return friendship.user_a === memberId ? friendship.user_b : friendship.user_a;
}

export async function ownerOfCode(
  db: Database,
  friendCode: string,
): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('friend_code', '=', friendCode)
    .executeTakeFirst();
  return user?.id;
}

/** Friends and requests in both directions, oldest first. */
export function friendshipsOf(
  db: Database,
  memberId: string,
): Promise<Friendship[]> {
  return db
    .selectFrom('friendships')
    .selectAll()
    .where((eb) => eb('user_a', '=', memberId).or('user_b', '=', memberId))
    .where('status', '!=', 'removed')
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}

/** Sends a request unless one stands. Two members who ask at once get one row. Returns its id. */
export async function askFriendship(
  db: Database,
  from: string,
  to: string,
  now: Date,
): Promise<string> {
  const pair = [from, to].sort().join(' ');
  const request = {
    user_a: from,
    user_b: to,
    status: 'pending',
    created_at: now.getTime(),
  } as const;
  await db
    .insertInto('friendships')
    .values({ id: newId(), pair, ...request })
    .onConflict((conflict) =>
      conflict
        .column('pair')
        .doUpdateSet(request)
        .where('friendships.status', '=', 'removed'),
    )
    .execute();
  const { id } = await db
    .selectFrom('friendships')
    .select('id')
    .where('pair', '=', pair)
    .executeTakeFirstOrThrow();
  return id;
}

/** Does nothing unless this member is the one who was asked. A friendship's age counts from here. */
export async function acceptFriendship(
  db: Database,
  id: string,
  memberId: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('friendships')
    .set({ status: 'accepted', created_at: now.getTime() })
    .where('id', '=', id)
    .where('user_b', '=', memberId)
    .where('status', '=', 'pending')
    .execute();
}

export async function endFriendship(db: Database, id: string): Promise<void> {
  await db
    .updateTable('friendships')
    .set({ status: 'removed' })
    .where('id', '=', id)
    .execute();
}
