import type { noticesApi } from '@finance-habit/contract';
import {
  devices,
  noticePrefs,
  noticePrefsOf,
  notices,
} from '../../db/collections/notices';
import { newId } from '../../db/ids';
import { synced, type Feature } from '../../http/feature';

/** Each sign-in makes a new token, so the oldest are forgotten. */
const MOST_DEVICES = 10;

export const noticesFeature: Feature<typeof noticesApi> = {
  handlers: {
    'PATCH /notification-prefs': async ({ body, write }) => {
      const saved = await write((draft) =>
        draft.set(noticePrefs, { ...noticePrefsOf(draft), ...body }),
      );
      return noticePrefsOf(saved);
    },

    'PUT /devices': async ({ body, write, now }) => {
      await write((draft) => {
        const known = draft.all(devices);
        const same = known.find(({ token }) => token === body.token);
        const others = known
          .filter((device) => device !== same)
          .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
        draft.replaceAll(devices, [
          { id: same?.id ?? newId(), ...body, updatedAt: now.toISOString() },
          ...others.slice(0, MOST_DEVICES - 1),
        ]);
      });
      return {};
    },
  },
  lists: {
    notices: synced(notices, (notice, wording) => ({
      ...notice,
      ...wording.texts.notices.notice(notice.facts, wording),
      premium: notice.type === 'bill',
    })),
  },
  views: { noticePrefs: synced(noticePrefs) },
};
