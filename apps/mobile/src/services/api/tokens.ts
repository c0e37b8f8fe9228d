import type { Tokens } from '@finance-habit/contract';
import { jwtDecode } from 'jwt-decode';
import { vault } from '../vault';
import { ApiError, codeOf } from './apiError';
import { apiEvents } from './events';
import { http } from './http';

const VAULT_KEY = 'signIn';
const EXPIRY_MARGIN_MS = 20_000;

export interface SavedSignIn {
  memberId: string;
  refreshToken: string;
}

interface Held {
  memberId?: string;
  access?: { token: string; usableUntil: number };
  refreshing?: Promise<string>;
}

// Replaced when the sign-in ends, so that a late refresh cannot bring it back.
let held: Held = {};

export async function savedSignIn(): Promise<SavedSignIn | null> {
  const saved = await vault.read(VAULT_KEY);
  return saved ? JSON.parse(saved) : null;
}

/** Starts a sign-in, and returns the member's id. */
export function keepTokens(tokens: Tokens): Promise<string> {
  held = {};
  return keep(held, tokens);
}

async function keep(mine: Held, tokens: Tokens): Promise<string> {
  const { sub, iat, exp } = jwtDecode<{
    sub: string;
    iat: number;
    exp: number;
  }>(tokens.accessToken);
  // Counted from arrival, because the phone's clock may be wrong.
  const usableUntil = Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS;
  const saved: SavedSignIn = {
    memberId: sub,
    refreshToken: tokens.refreshToken,
  };
  // Stored first: using the new access token retires the old refresh token.
  await vault.write(VAULT_KEY, JSON.stringify(saved));
  mine.memberId = sub;
  mine.access = { token: tokens.accessToken, usableUntil };
  return sub;
}

export function releaseTokens(): void {
  held = {};
}

export async function eraseTokens(): Promise<void> {
  releaseTokens();
  await vault.erase(VAULT_KEY);
}

export type TokenSource = (refused?: string) => Promise<string>;

/** Gives tokens of the present sign-in only, so that a slow call is never retried as the next member. */
export function tokenSource(): TokenSource {
  const mine = held;
  return (refused) => accessToken(mine, refused);
}

/** A token other than `refused`. Calls in flight share one refresh, since each refresh token works once. */
async function accessToken(mine: Held, refused?: string): Promise<string> {
  if (held !== mine) throw new ApiError(401);
  const { access } = mine;
  if (access && access.token !== refused && Date.now() < access.usableUntil) {
    return mine.refreshing ?? access.token;
  }
  mine.refreshing ??= refresh(mine).finally(() => delete mine.refreshing);
  return mine.refreshing;
}

async function refresh(mine: Held): Promise<string> {
  try {
    const saved = await savedSignIn();
    // Another browser tab may have signed out, or signed in as someone else.
    if (!saved || saved.memberId !== (mine.memberId ?? saved.memberId)) {
      throw new ApiError(401);
    }
    const { data } = await http.post<Tokens>('/auth/refresh', saved);
    if (held !== mine) throw new ApiError(401);
    await keep(mine, data);
    return data.accessToken;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.status === 401 && held === mine) {
      const isDeleted = codeOf(error) === 'account_deleted';
      apiEvents.refreshRefused.emit({ isDeleted });
    }
    // Whatever else stopped the refresh says nothing about the call that waited for it.
    throw error.isPassing ? error : new ApiError(401);
  }
}
