import type { friendsApi } from '@finance-habit/contract';
import { personality } from '../../db/collections/personality';
import {
  endFriendship,
  friendshipsOf,
  type Friendship,
} from '../../db/friendships';
import { synced, type Feature, type MemberCall } from '../../http/feature';
import { found } from '../../http/refusal';
import { comparisonsOf, friendsOf } from './present';
import { accept, enterCode } from './requests';

export { friendsOf } from './present';
export { CODE_GUESSES_PER_MEMBER } from './requests';

async function ownFriendship({
  services,
  member,
  params,
}: Omit<MemberCall<'DELETE /friends/:id'>, 'body'>): Promise<Friendship> {
  const own = await friendshipsOf(services.vault.db, member.id);
  return found(own.find(({ id }) => id === params.id));
}

export const friendsFeature: Feature<typeof friendsApi> = {
  handlers: {
    'GET /friends': async ({ services, member }) => ({
      friends: await friendsOf(services, member.id),
    }),
    'GET /friends/comparisons': async ({ services, member }) => ({
      comparisons: await comparisonsOf(services, member),
    }),
    'POST /friends': enterCode,
    'POST /friends/accept': enterCode,
    'PATCH /friends/:id': async (call) =>
      accept(call, (await ownFriendship(call)).id),
    'DELETE /friends/:id': async (call) => {
      const { id } = await ownFriendship(call);
      await endFriendship(call.services.vault.db, id);
      return {};
    },
  },
  lists: {},
  views: { personality: synced(personality) },
};
