import type { linksApi } from '@finance-habit/contract';
import { accounts } from '../../db/collections/ledger';
import { finishedSessions, links, uploads } from '../../db/collections/links';
import { synced, type Feature } from '../../http/feature';
import { found } from '../../http/refusal';
import { editAccount } from '../../pipeline/ledger/editAccount';
import { removeLink, removeUpload } from '../../pipeline/ledger/removal';
import { linkingPages } from './page/routes';
import { openLinkSession } from './session';
import { markOfWaiting } from './waitingFiles';

export const linksFeature: Feature<typeof linksApi> = {
  handlers: {
    'POST /links/session': async (call) => {
      const { member, services, origin } = call;
      const { onWaiting, ...body } = call.body;
      if (body.linkId) found(member.get(links, body.linkId));
      const { session, path } = await openLinkSession(services, {
        ...body,
        waiting: onWaiting ? markOfWaiting(member) : undefined,
        memberId: member.id,
        signInId: call.sessionId,
      });
      const expiresAt = new Date(session.expiresAt).toISOString();
      return { id: session.id, url: origin + path, expiresAt };
    },

    'GET /links': ({ member }) => ({
      links: member.all(links),
      finishedSessionIds: (member.view(finishedSessions) ?? []).map(
        ({ id }) => id,
      ),
    }),

    'DELETE /links/:id': async ({ params, write }) => {
      await write((draft) =>
        removeLink(draft, found(draft.get(links, params.id))),
      );
      return {};
    },

    'PATCH /accounts/:id': async ({ params, body, write }) => {
      const member = await write((draft) =>
        editAccount(draft, found(draft.get(accounts, params.id)), body),
      );
      return found(member.get(accounts, params.id));
    },

    'GET /uploads': ({ member }) => ({
      uploads: member
        .all(uploads)
        .sort((a, b) => b.uploadedAt.localeCompare(a.uploadedAt)),
    }),

    'DELETE /uploads/:id': async ({ params, write }) => {
      await write((draft) =>
        removeUpload(draft, found(draft.get(uploads, params.id))),
      );
      return {};
    },
  },
  lists: {
    links: synced(links),
    accounts: synced(accounts),
    uploads: synced(uploads),
  },
  views: {},
  pages: linkingPages,
};
