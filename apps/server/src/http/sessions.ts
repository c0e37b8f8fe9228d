import type { Tokens } from '@finance-habit/contract';
import { jwtVerify, SignJWT } from 'jose';
import { timingSafeEqual } from 'node:crypto';
import { newId } from '../db/ids';
import type { Tables } from '../db/schema';
import { fingerprint } from '../db/sealing';
import { signingKey } from '../db/vault';
import type { Services } from '../pipeline/services';
import { refusal, signedOut } from './refusal';

type Session = Tables['sessions'];

interface SignedIn {
  memberId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  gen: number;
}

const ACCESS_SECONDS = 15 * 60;
const IDLE_SESSION_MS = 90 * 24 * 3_600_000;

export async function startSession(
  services: Services,
  memberId: string,
): Promise<Tokens> {
  const session: Session = {
    id: newId(),
    user_id: memberId,
    generation: 1,
    confirmed_generation: 0,
    expires_at: services.clock().getTime() + IDLE_SESSION_MS,
  };
  await services.vault.db.insertInto('sessions').values(session).execute();
  return tokensOf(services, session);
}

/**
 * Each refresh moves to the next generation. The previous token may be sent again
 * until the new pair is used, since its reply may have been lost. After that it can
 * only be a copy, and ends the sign-in.
 */
export async function refreshSession(
  services: Services,
  refreshToken: string,
  memberId?: string,
): Promise<Tokens> {
  const { db } = services.vault;
  const claim = readRefreshToken(services, refreshToken);
  if (!claim) throw signedOut();
  const now = services.clock().getTime();
  const next = claim.generation + 1;
  const session = await db
    .updateTable('sessions')
    .set({ generation: next, expires_at: now + IDLE_SESSION_MS })
    .where('id', '=', claim.id)
    .where('expires_at', '>', now)
    .where('generation', 'in', [claim.generation, next])
    .where('confirmed_generation', '<', next)
    .returningAll()
    .executeTakeFirst();
  if (session) return tokensOf(services, session);
  await endSession(services, refreshToken);
  const isDeleted =
    memberId &&
    !(await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', memberId)
      .executeTakeFirst());
  throw isDeleted
    ? refusal(401, 'account_deleted', ({ auth }) => auth.accountDeleted)
    : signedOut();
}

export async function endSession(
  services: Services,
  refreshToken: string,
): Promise<void> {
  const claim = readRefreshToken(services, refreshToken);
  if (!claim) return;
  const { db } = services.vault;
  await db.deleteFrom('sessions').where('id', '=', claim.id).execute();
}

export async function claimsOf(
  services: Services,
  token: string,
): Promise<Claims> {
  const verified = await jwtVerify<Claims>(
    token,
    signingKey(services.vault, 'access'),
    { algorithms: ['HS256'], currentDate: services.clock() },
  ).catch(() => null);
  if (!verified) throw signedOut();
  return verified.payload;
}

/** The session is looked up on every call, so signing out or deleting the account ends its tokens at once. */
export async function authenticate(
  services: Services,
  token: string,
): Promise<SignedIn> {
  const { db } = services.vault;
  const { sid, gen } = await claimsOf(services, token);
  const session = await db
    .selectFrom('sessions')
    .select(['user_id', 'confirmed_generation'])
    .where('id', '=', sid)
    .executeTakeFirst();
  if (!session) throw signedOut();
  if (gen > session.confirmed_generation) {
    await db
      .updateTable('sessions')
      .set({ confirmed_generation: gen })
      .where('id', '=', sid)
      .where('confirmed_generation', '<', gen)
      .execute();
  }
  return { memberId: session.user_id, sessionId: sid };
}

export async function isSignedIn(
  { vault }: Services,
  sessionId: string,
): Promise<boolean> {
  const session = await vault.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return session !== undefined;
}

async function tokensOf(services: Services, session: Session): Promise<Tokens> {
  const { id, user_id, generation } = session;
  const issuedAt = Math.floor(services.clock().getTime() / 1000);
  const accessToken = await new SignJWT({ sid: id, gen: generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user_id)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_SECONDS)
    .sign(signingKey(services.vault, 'access'));
  return {
    accessToken,
    refreshToken: refreshTokenOf(services, id, generation),
  };
}

function refreshTokenOf(
  { vault }: Services,
  id: string,
  generation: number,
): string {
  const name = `${id}.${generation}`;
  return `${name}.${fingerprint(vault.secret, 'refresh', name)}`;
}

function readRefreshToken(
  services: Services,
  token: string,
): { id: string; generation: number } | null {
  const [id = '', number] = token.split('.');
  const generation = Number(number);
  const given = Buffer.from(token);
  const genuine = Buffer.from(refreshTokenOf(services, id, generation));
  const isGenuine =
    given.length === genuine.length && timingSafeEqual(given, genuine);
  return isGenuine ? { id, generation } : null;
}
