import type { FriendComparison, FriendRecord } from '@finance-habit/contract';
import { similarityOf, twinAmong } from '@finance-habit/core/personality';
import { hasSample } from '../../db/collections/links';
import { personality } from '../../db/collections/personality';
import { friendshipsOf, otherIn, type Friendship } from '../../db/friendships';
import type { Member } from '../../db/member';
import type { Services } from '../../pipeline/services';

interface Tie {
  friendship: Friendship;
  other: Member;
}

/** Read afresh and never copied, so that nothing of a friend outlives the friendship or their account. */
async function tiesOf(
  { vault, members }: Services,
  memberId: string,
): Promise<Tie[]> {
  const ties: Tie[] = [];
  for (const friendship of await friendshipsOf(vault.db, memberId)) {
    const other = await members.store.load(otherIn(friendship, memberId));
    if (other) ties.push({ friendship, other });
  }
  return ties;
}

export async function friendsOf(
  services: Services,
  memberId: string,
): Promise<FriendRecord[]> {
  const ties = await tiesOf(services, memberId);
  return ties.map(({ friendship, other: { profile } }) => {
    const incoming = friendship.user_b === memberId;
    const isAccepted = friendship.status === 'accepted';
    return {
      id: friendship.id,
      displayName:
        isAccepted || incoming ? profile.displayName : profile.friendCode,
      status: isAccepted ? 'accepted' : 'pending',
      incoming,
    };
  });
}

export async function comparisonsOf(
  services: Services,
  member: Member,
): Promise<FriendComparison[]> {
  const own = member.view(personality);
  const compared = (await tiesOf(services, member.id))
    .filter(({ friendship }) => friendship.status === 'accepted')
    .map(({ friendship, other }) => {
      const theirs = other.view(personality);
      return {
        id: friendship.id,
        displayName: other.profile.displayName,
        personality: theirs && { code: theirs.code, traits: theirs.traits },
        similarity: own && theirs && similarityOf(own.vector, theirs.vector),
        isSample: hasSample(other),
      };
    });
  const real = compared.filter(({ isSample }) => !isSample);
  const twin = hasSample(member) ? null : twinAmong(real);
  return compared.map((one) => ({ ...one, isTwin: one === twin }));
}
