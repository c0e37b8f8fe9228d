import type { BodyOf } from '@finance-habit/contract';
import { jwtVerify, SignJWT } from 'jose';
import { finishedSessions } from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import { newId } from '../../db/ids';
import type { Member } from '../../db/member';
import { signingKey } from '../../db/vault';
import { refusal, type Refusal } from '../../http/refusal';
import { isSignedIn } from '../../http/sessions';
import type { Services } from '../../pipeline/services';
import type { WaitingMark } from './waitingFiles';

/** One attempt to link. It lives in its signed address alone, so an abandoned one leaves nothing behind. */
export interface LinkSession extends Omit<
  BodyOf<'POST /links/session'>,
  'onWaiting'
> {
  id: string;
  waiting?: WaitingMark;
  memberId: string;
  /** The sign-in that asked for it. */
  signInId: string;
  /** Milliseconds since 1970. */
  expiresAt: number;
}

export const PAGE_ROOT = '/link';

const LIFETIME_MS = 30 * 60_000;

export async function openLinkSession(
  services: Services,
  purpose: Omit<LinkSession, 'id' | 'expiresAt'>,
): Promise<{ session: LinkSession; path: string }> {
  const expiresAt = services.clock().getTime() + LIFETIME_MS;
  const session = { ...purpose, id: newId(), expiresAt };
  const token = await new SignJWT({ ...session })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(signingKey(services.vault, 'linking'));
  return { session, path: `${PAGE_ROOT}/${token}` };
}

export async function readLinkSession(
  services: Services,
  token: string,
): Promise<LinkSession> {
  const session = await jwtVerify<LinkSession>(
    token,
    signingKey(services.vault, 'linking'),
    {
      algorithms: ['HS256'],
    },
  ).then(
    ({ payload }) => payload,
    () => null,
  );
  const isLive =
    session &&
    session.expiresAt > services.clock().getTime() &&
    (await isSignedIn(services, session.signInId));
  if (!isLive) throw sessionOver();
  return session;
}

export function isFinished(member: Member, session: LinkSession): boolean {
  return (member.view(finishedSessions) ?? []).some(
    ({ id }) => id === session.id,
  );
}

/** Uses the session up, in the same commit as the link that it makes. */
export function finish(draft: Draft, session: LinkSession, now: Date): void {
  if (isFinished(draft, session)) throw sessionOver();
  const unexpired = (draft.view(finishedSessions) ?? []).filter(
    ({ expiresAt }) => expiresAt > now.getTime() - LIFETIME_MS,
  );
  const { id, expiresAt } = session;
  draft.set(finishedSessions, [...unexpired, { id, expiresAt }]);
}

export function sessionOver(): Refusal {
  return refusal(410, 'session_over', ({ links }) => links.expired);
}
