import { z } from 'zod';
import { done, id, instant } from '../fields';
import type { Subject } from '../subject';

const uploadKey = z.object({
  id,
  /** The key's last characters, to tell it from the others. */
  ending: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});

export type UploadKeyRecord = z.infer<typeof uploadKey>;

export const uploadKeysApi = {
  routes: {
    'POST /upload-keys': {
      summary: 'Make a key that can only send statements. It is shown once',
      access: 'member',
      output: z.object({ id, key: z.string() }),
    },
    'GET /upload-keys': {
      summary: 'List upload keys with their last use',
      access: 'member',
      output: z.object({ uploadKeys: z.array(uploadKey) }),
    },
    'DELETE /upload-keys/:id': {
      summary: 'Revoke an upload key',
      access: 'member',
      output: done,
    },
  },
  lists: {},
  views: {},
} satisfies Subject;
