import type { uploadKeysApi } from '@finance-habit/contract';
import {
  makeUploadKey,
  revokeUploadKeys,
  uploadKeysOf,
} from '../../db/uploadKeys';
import type { Feature } from '../../http/feature';
import { found, refusal } from '../../http/refusal';

const MOST_KEYS = 10;

export const uploadKeysFeature: Feature<typeof uploadKeysApi> = {
  handlers: {
    'POST /upload-keys': async ({ services: { vault }, member, now }) => {
      if ((await uploadKeysOf(vault.db, member.id)).length >= MOST_KEYS) {
        throw refusal(409, 'too_many_keys', ({ updates }) =>
          updates.tooManyKeys(MOST_KEYS),
        );
      }
      return makeUploadKey(vault, member.id, now.getTime());
    },

    'GET /upload-keys': async ({ services: { vault }, member }) => ({
      uploadKeys: (await uploadKeysOf(vault.db, member.id)).map((key) => ({
        id: key.id,
        ending: key.ending,
        createdAt: new Date(key.created_at).toISOString(),
        lastUsedAt:
          key.last_used_at === null
            ? null
            : new Date(key.last_used_at).toISOString(),
      })),
    }),

    'DELETE /upload-keys/:id': async ({ services, member, params }) => {
      const { db } = services.vault;
      found((await revokeUploadKeys(db, member.id, params.id)) || null);
      return {};
    },
  },
  lists: {},
  views: {},
};
