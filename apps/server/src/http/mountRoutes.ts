import {
  routes,
  type Method,
  type Route,
  type RouteKey,
} from '@finance-habit/contract';
import { hasPremium } from '@finance-habit/core/tiers';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Member } from '../db/member';
import { localeIn, wordingFor } from '../i18n';
import type { Services } from '../pipeline/services';
import { callerOf, holderOf, type Caller } from './caller';
import type { AnyFeature, Call, MemberCall } from './feature';
import { readForm } from './form';
import { premiumRequired } from './refusal';
import { networkOf } from './throttle';
import { encoderFor } from './wire';

type Access = Omit<MemberCall<RouteKey>, keyof Call<RouteKey> | 'sessionId'> &
  Caller;

const JSON_TYPE = 'application/json; charset=utf-8';
const IDEMPOTENCY_KEY_MAX_LENGTH = 100;

/** Every route of the contract passes through here, so none can forget its access check. */
export function mountRoutes(
  app: FastifyInstance,
  services: Services,
  features: readonly AnyFeature[],
): void {
  for (const { handlers } of features) {
    for (const [key, handler] of Object.entries(handlers)) {
      const route: Route = routes[key as RouteKey];
      const [method, url] = key.split(' ') as [Method, string];
      const encode = encoderFor(route.output);
      app.route({
        method,
        url,
        config:
          route.access === 'public'
            ? {}
            : {
                memberOf: ({ headers }) =>
                  holderOf(services, route, headers.authorization),
              },
        handler: async (request, reply) => {
          const now = services.clock();
          const access = await accessTo(route, services, request, now);
          const result = await handler({
            ...access,
            params: request.params,
            query: route.query?.parse(request.query),
            body: route.body?.parse(request.body ?? {}),
            files: route.takesFiles ? (await readForm(request)).files : [],
            answerWith: (status: number) => reply.status(status),
            now,
            services,
            ip: networkOf(request.ip),
            origin:
              services.settings.publicUrl ??
              `${request.protocol}://${request.host}`,
          } as never);
          reply.header('cache-control', 'no-store');
          reply.type(route.file?.type ?? JSON_TYPE);
          if (route.file) {
            const attachment = `attachment; filename="${route.file.name}"`;
            reply.header('content-disposition', attachment);
          }
          return encode(result, access?.member.currency ?? '');
        },
      });
    }
  }
}

async function accessTo(
  route: Route,
  services: Services,
  request: FastifyRequest,
  now: Date,
): Promise<Access | null> {
  if (route.access === 'public') return null;
  const { authorization, 'idempotency-key': key } = request.headers;
  const { memberId, sessionId } = await callerOf(
    services,
    route,
    authorization,
  );
  const member = await services.members.read(memberId);
  const { profile } = member;
  request.language = profile.language;
  const isPremium = hasPremium(profile, now.getTime());
  if (route.access === 'premium' && !isPremium) throw premiumRequired();
  return {
    member,
    memberId,
    sessionId,
    today: profile.today,
    wording: wordingFor(
      profile,
      localeIn(request.headers['accept-language'], profile.language),
    ),
    isPremium,
    write: (edit): Promise<Member> =>
      services.members.write(
        memberId,
        edit,
        key?.toString().slice(0, IDEMPOTENCY_KEY_MAX_LENGTH),
      ),
  };
}
