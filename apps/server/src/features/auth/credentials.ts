import { passwordProblem } from '@finance-habit/core/member';
import { hash, verify } from '@node-rs/argon2';
import type { Tables } from '../../db/schema';
import { fingerprint } from '../../db/sealing';
import type { Limit } from '../../db/throttles';
import type { Vault } from '../../db/vault';
import { invalidFields } from '../../http/refusal';
import { readableCode } from '../../pipeline/newMember';

type User = Pick<Tables['users'], 'id' | 'password_hash' | 'recovery_hash'>;

const QUARTER_HOUR = 15 * 60_000;
const RECOVERY_GROUPS = 5;
const RECOVERY_GROUP_LENGTH = 4;

export const FAILURES_PER_ACCOUNT: Limit = {
  name: 'account',
  attempts: 10,
  windowMs: QUARTER_HOUR,
};

/** Apart from the sign-in limit, which any stranger can use up. */
export const CONFIRMATIONS_PER_MEMBER: Limit = {
  name: 'confirmation',
  attempts: 10,
  windowMs: QUARTER_HOUR,
};

export const RECOVERIES_PER_ACCOUNT: Limit = {
  name: 'recovery',
  attempts: 5,
  windowMs: QUARTER_HOUR,
};

export const FAILURES_PER_ADDRESS: Limit = {
  name: 'address',
  attempts: 100,
  windowMs: QUARTER_HOUR,
};

export function emailKey(vault: Vault, email: string): string {
  return fingerprint(vault.secret, 'email', email.normalize().toLowerCase());
}

export function findUser(vault: Vault, key: string): Promise<User | undefined> {
  return vault.db
    .selectFrom('users')
    .select(['id', 'password_hash', 'recovery_hash'])
    .where('email_key', '=', key)
    .executeTakeFirst();
}

/** Argon2id, at the library's defaults. Refuses a weak password. */
export function hashNewPassword(
  password: string,
  email: string,
): Promise<string> {
  const problem = passwordProblem(password, email);
  if (problem) {
    throw invalidFields(({ auth }) => ({ password: auth.password[problem] }));
  }
  return hash(password.normalize());
}

/** Takes as long without an account as with one, so that timing does not tell which addresses have one. */
export async function isPasswordOf(
  user: User | undefined,
  password: string,
): Promise<boolean> {
  if (user) return verify(user.password_hash, password.normalize());
  await hash(password);
  return false;
}

export function newRecoveryCode(): string {
  return Array.from({ length: RECOVERY_GROUPS }, () =>
    readableCode(RECOVERY_GROUP_LENGTH),
  ).join('-');
}

/** A code is 99 random bits, so a keyed hash protects it. Case, dashes and spaces don't matter. */
export function recoveryHash(vault: Vault, code: string): string {
  const bare = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return fingerprint(vault.secret, 'recovery', bare);
}
