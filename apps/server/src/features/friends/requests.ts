import type { FriendRecord, RouteKey } from '@finance-habit/contract';
import {
  bareFriendCode,
  friendCodeProblem,
} from '@finance-habit/core/personality';
import {
  acceptFriendship,
  askFriendship,
  friendshipsOf,
  otherIn,
  ownerOfCode,
} from '../../db/friendships';
import type { Limit } from '../../db/throttles';
import type { MemberCall } from '../../http/feature';
import { found, invalidFields, refusal } from '../../http/refusal';
import { limitFailures } from '../../http/throttle';
import { friendsOf } from './present';

export const MAX_FRIENDS = 50;

const HOUR = 60 * 60_000;

export const CODE_GUESSES_PER_MEMBER: Limit = {
  name: 'friendCode',
  attempts: 10,
  windowMs: HOUR,
};

// Accounts are free, so a limit for each member alone would stop nobody.
const CODE_GUESSES_PER_ADDRESS: Limit = {
  name: 'friendCodeAddress',
  attempts: 100,
  windowMs: HOUR,
};

type CodeCall = MemberCall<'POST /friends'>;

export async function enterCode(call: CodeCall): Promise<FriendRecord> {
  const { services, member, now } = call;
  const { db } = services.vault;
  const otherId = await lookUpCode(call);
  // Requests from others don't count, or strangers could fill the list.
  const others = (await friendshipsOf(db, member.id))
    .filter((one) => one.status === 'accepted' || one.user_a === member.id)
    .filter((one) => otherIn(one, member.id) !== otherId);
  if (others.length >= MAX_FRIENDS) {
    throw refusal(409, 'too_many', (t) => t.friends.tooMany(MAX_FRIENDS));
  }
  return accept(call, await askFriendship(db, member.id, otherId, now));
}

/** The asker's own call leaves the request waiting. */
export async function accept(
  call: Pick<MemberCall<RouteKey>, 'services' | 'member' | 'now'>,
  id: string,
): Promise<FriendRecord> {
  const { services, member, now } = call;
  await acceptFriendship(services.vault.db, id, member.id, now);
  const friends = await friendsOf(services, member.id);
  return found(friends.find((friend) => friend.id === id));
}

function lookUpCode({ services, member, body, ip }: CodeCall): Promise<string> {
  const problem = friendCodeProblem(body.friendCode, member.profile.friendCode);
  if (problem) throw invalidFields((t) => ({ friendCode: t.friends[problem] }));
  return limitFailures(
    services,
    [
      [CODE_GUESSES_PER_MEMBER, member.id],
      [CODE_GUESSES_PER_ADDRESS, ip],
    ],
    async () => {
      const code = bareFriendCode(body.friendCode);
      const ownerId = await ownerOfCode(services.vault.db, code);
      if (ownerId) return ownerId;
      throw invalidFields((t) => ({ friendCode: t.friends.unknown }));
    },
  );
}
