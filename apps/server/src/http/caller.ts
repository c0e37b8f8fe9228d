import type { Route } from '@finance-habit/contract';
import { isUploadKey, presentUploadKey } from '../db/uploadKeys';
import type { Services } from '../pipeline/services';
import { refusal } from './refusal';
import { authenticate } from './sessions';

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
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  if (access !== 'uploader' || !isUploadKey(token)) {
    return authenticate(services, token);
  }
  const now = services.clock().getTime();
  const memberId = await presentUploadKey(services.vault, token, now);
  if (memberId) return { memberId, sessionId: null };
  throw refusal(401, 'key_ended', ({ updates }) => updates.keyEnded);
}
