import type { RouteKey } from '@finance-habit/contract';
import { forgetAttempts } from '../../db/throttles';
import { revokeUploadKeys } from '../../db/uploadKeys';
import type { Handler, MemberCall } from '../../http/feature';
import { invalidFields, refusal } from '../../http/refusal';
import { startSession } from '../../http/sessions';
import { limitFailures } from '../../http/throttle';
import { CODE_GUESSES_PER_MEMBER } from '../friends';
import {
  CONFIRMATIONS_PER_MEMBER,
  emailKey,
  FAILURES_PER_ACCOUNT,
  FAILURES_PER_ADDRESS,
  findUser,
  hashNewPassword,
  isPasswordOf,
  newRecoveryCode,
  RECOVERIES_PER_ACCOUNT,
  recoveryHash,
} from './credentials';

export const recover: Handler<'POST /auth/recover'> = async (call) => {
  const { services, body, ip } = call;
  const { vault } = services;
  const key = emailKey(vault, body.email);
  const recoveryCode = newRecoveryCode();
  // Outside the limit, so that a weak password does not use up an attempt.
  const passwordHash = await hashNewPassword(body.password, body.email);
  const replaceCredentials = (): Promise<string> =>
    vault.db.transaction().execute(async (db) => {
      const user = await db
        .updateTable('users')
        .set({
          password_hash: passwordHash,
          recovery_hash: recoveryHash(vault, recoveryCode),
        })
        .where('email_key', '=', key)
        .where('recovery_hash', '=', recoveryHash(vault, body.recoveryCode))
        .returning('id')
        .executeTakeFirst();
      if (!user) {
        throw refusal(401, 'recovery_failed', (t) => t.auth.recoveryFailed);
      }
      await db.deleteFrom('sessions').where('user_id', '=', user.id).execute();
      await revokeUploadKeys(db, user.id);
      return user.id;
    });
  const memberId = await limitFailures(
    services,
    [
      [FAILURES_PER_ADDRESS, ip],
      [RECOVERIES_PER_ACCOUNT, key],
    ],
    replaceCredentials,
  );
  await forgetAttempts(vault, [
    [FAILURES_PER_ACCOUNT, key],
    [CONFIRMATIONS_PER_MEMBER, memberId],
  ]);
  return { ...(await startSession(services, memberId)), recoveryCode };
};

export const changePassword: Handler<'PUT /me/password'> = async (call) => {
  const { services, body, member, sessionId } = call;
  await confirmPassword(call, body.currentPassword, 'currentPassword');
  const hash = await hashNewPassword(body.password, member.profile.email);
  await services.vault.db.transaction().execute(async (db) => {
    await db
      .updateTable('users')
      .set({ password_hash: hash })
      .where('id', '=', member.id)
      .execute();
    await db
      .deleteFrom('sessions')
      .where('user_id', '=', member.id)
      .where('id', '!=', sessionId)
      .execute();
    await revokeUploadKeys(db, member.id);
  });
  return {};
};

export const replaceRecoveryCode: Handler<'POST /me/recovery-code'> = async (
  call,
) => {
  await confirmPassword(call, call.body.password, 'password');
  const { vault } = call.services;
  const recoveryCode = newRecoveryCode();
  await vault.db
    .updateTable('users')
    .set({ recovery_hash: recoveryHash(vault, recoveryCode) })
    .where('id', '=', call.member.id)
    .execute();
  return { recoveryCode };
};

export const deleteAccount: Handler<'DELETE /me'> = async (call) => {
  await confirmPassword(call, call.body.password, 'password');
  const { services, member } = call;
  const key = emailKey(services.vault, member.profile.email);
  // Keyed by a hash, so the cascade misses them.
  await forgetAttempts(services.vault, [
    [FAILURES_PER_ACCOUNT, key],
    [RECOVERIES_PER_ACCOUNT, key],
    [CONFIRMATIONS_PER_MEMBER, member.id],
    [CODE_GUESSES_PER_MEMBER, member.id],
  ]);
  await services.members.store.delete(member.id);
  return {};
};

function confirmPassword(
  { services, member }: Pick<MemberCall<RouteKey>, 'services' | 'member'>,
  password: string,
  field: string,
): Promise<void> {
  const key = emailKey(services.vault, member.profile.email);
  return limitFailures(
    services,
    [[CONFIRMATIONS_PER_MEMBER, member.id]],
    async () => {
      const user = await findUser(services.vault, key);
      if (await isPasswordOf(user, password)) return;
      // Not a 401, which would make the app refresh its token and sign out.
      throw invalidFields(({ auth }) => ({ [field]: auth.wrongPassword }));
    },
  );
}
