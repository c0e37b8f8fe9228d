import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { links } from '../../../db/collections/links';
import { languageOf, refusalFor, sendRefusal } from '../../../http/errors';
import { readForm } from '../../../http/form';
import { wordingFor, type Wording } from '../../../i18n';
import type { Services } from '../../../pipeline/services';
import {
  isFinished,
  PAGE_ROOT,
  readLinkSession,
  sessionOver,
  type LinkSession,
} from '../session';
import { ACTIONS, withWaitingFiles, type Visit } from './actions';
import { CONTENT_POLICY, serveAssets } from './assets';
import { Outcome } from './views/Outcome';
import { WordingContext } from './views/parts';
import { Reconnect } from './views/Reconnect';
import { Shell } from './views/Shell';
import { Start } from './views/Start';

const PAGE = `${PAGE_ROOT}/:token`;

/** The page itself, and the actions that its script posts to, each answered with the next view. */
export function linkingPages(app: FastifyInstance, services: Services): void {
  serveAssets(app);
  const config = {
    memberOf: async (request: FastifyRequest): Promise<string> =>
      (await sessionOf(services, request)).memberId,
  };

  app.get(
    PAGE,
    { config, errorHandler: showRefusal },
    async (request, reply) => {
      const { member, session, wording } = await visitOf(services, request);
      const link = member.get(links, session.linkId ?? '');
      const view = link?.feed ? (
        <Reconnect link={link} />
      ) : (
        <Start link={link} />
      );
      return send(
        reply,
        wording,
        <Shell
          appearance={session.appearance}
          opensOnPreview={!!session.waiting}
        >
          {view}
        </Shell>,
      );
    },
  );

  for (const [name, act] of Object.entries(ACTIONS)) {
    app.post(`${PAGE}/${name}`, { config }, async (request, reply) => {
      const visit = await visitOf(services, request);
      const form = await readForm(request);
      const { saved, view } = await act(
        visit,
        await withWaitingFiles(visit, form),
      );
      return send(reply.status(saved ? 201 : 200), visit.wording, view);
    });
  }
}

function sessionOf(
  services: Services,
  { params }: FastifyRequest,
): Promise<LinkSession> {
  return readLinkSession(services, (params as { token: string }).token);
}

async function visitOf(
  services: Services,
  request: FastifyRequest,
): Promise<Visit> {
  const session = await sessionOf(services, request);
  const member = await services.members.read(session.memberId);
  request.language = member.profile.language;
  if (isFinished(member, session)) throw sessionOver();
  return { services, session, member, wording: wordingFor(member.profile) };
}

function showRefusal(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, words } = refusalFor(error);
  if (status >= 500) return sendRefusal(error, request, reply);
  const wording = wordingFor({ language: languageOf(request), currency: '' });
  const { texts } = wording;
  return send(
    reply.status(status),
    wording,
    <Shell>
      <Outcome
        icon="clock"
        hue="amber"
        title={texts.links.start.title}
        body={words(texts).message}
      />
    </Shell>,
  );
}

function send(
  reply: FastifyReply,
  wording: Wording,
  view: VNode,
): FastifyReply {
  const html = renderToString(
    <WordingContext.Provider value={wording}>{view}</WordingContext.Provider>,
  );
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_POLICY)
    .header('cache-control', 'no-store')
    .send(view.type === Shell ? `<!doctype html>${html}` : html);
}
