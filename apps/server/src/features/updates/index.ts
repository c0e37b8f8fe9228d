import type { updatesApi } from '@finance-habit/contract';
import { waitingStatements } from '../../db/collections/updates';
import { eraseFiles } from '../../db/waitingFiles';
import { synced, type Feature } from '../../http/feature';
import { refusal } from '../../http/refusal';
import { holdFiles } from './holdFiles';
import { storePlainFiles } from './storePlainFiles';

const SAVED = 201;
const WAITING = 202;

export const updatesFeature: Feature<typeof updatesApi> = {
  handlers: {
    'POST /statements': async (call) => {
      if (call.files.length === 0) {
        throw refusal(400, 'no_files', ({ updates }) => updates.noFiles);
      }
      const { added, isNews, unsettled } = await storePlainFiles(call);
      const waiting = unsettled.length;
      if (waiting > 0) await holdFiles(call, unsettled);
      call.answerWith(waiting > 0 ? WAITING : SAVED);
      return call.sessionId ? { added, isNews, waiting } : { added };
    },

    'DELETE /statements/:id': async ({ params, services, member, write }) => {
      await write((draft) => draft.remove(waitingStatements, params.id));
      await eraseFiles(services.vault, member.id, [params.id]);
      return {};
    },
  },
  lists: { waitingStatements: synced(waitingStatements) },
  views: {},
};
