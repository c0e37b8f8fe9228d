import type { Route } from '@finance-habit/contract';
import { isUploadKey, presentUploadKey } from '../db/uploadKeys';
import type { Services } from '../pipeline/services';
import { refusal } from './refusal';
import { authenticate, claimsOf } from './sessions';

export interface Caller {
  memberId: string;
  /** Null for an upload key. */
  sessionId: string | null;
}

/** Whose Bearer token this is. On any route that takes no upload key, one is just a bad access token. */
export async function callerOf(
  services: Services,
  { access }: Route,
  authorization: string | undefined,
): Promise<Caller> {
  const token = tokenIn(authorization);
  if (access !== 'uploader' || !isUploadKey(token)) {
    return authenticate(services, token);
  }
  const now = services.clock().getTime();
  const memberId = await presentUploadKey(services.vault, token, now);
  if (memberId) return { memberId, sessionId: null };
  throw refusal(401, 'key_ended', ({ updates }) => updates.keyEnded);
}

/** As `callerOf`, but enough only to queue a request: it does not ask whether a sign-in has ended. */
export async function holderOf(
  services: Services,
  route: Route,
  authorization: string | undefined,
): Promise<string> {
  const token = tokenIn(authorization);
  return isUploadKey(token)
    ? (await callerOf(services, route, authorization)).memberId
    : (await claimsOf(services, token)).sub;
}

function tokenIn(authorization = ''): string {
  return /^Bearer (\S+)$/i.exec(authorization)?.[1] ?? '';
}
