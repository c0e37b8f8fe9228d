import { isEmail, NAME_MAX_LENGTH } from '@finance-habit/core/member';
import type { Call, Handler } from '../../http/feature';
import { invalidFields, refusal } from '../../http/refusal';
import { startSession } from '../../http/sessions';
import { limitFailures } from '../../http/throttle';
import { isTimeZone } from '../../pipeline/localTime';
import { newMemberDraft } from '../../pipeline/newMember';
import {
  emailKey,
  FAILURES_PER_ACCOUNT,
  FAILURES_PER_ADDRESS,
  findUser,
  hashNewPassword,
  isPasswordOf,
  newRecoveryCode,
  recoveryHash,
} from './credentials';
import { countSignUp } from './signUpLimit';

interface Admitted {
  memberId: string;
  recoveryCode?: string;
}

export const signIn: Handler<'POST /auth/signin'> = async (call) => {
  const { services, body, ip } = call;
  const key = emailKey(services.vault, body.email);
  const { memberId, recoveryCode } = await limitFailures(
    services,
    [
      [FAILURES_PER_ADDRESS, ip],
      [FAILURES_PER_ACCOUNT, key],
    ],
    () => admit(call, key),
  );
  return { ...(await startSession(services, memberId)), recoveryCode };
};

async function admit(
  call: Call<'POST /auth/signin'>,
  key: string,
): Promise<Admitted> {
  const { services, body } = call;
  const user = await findUser(services.vault, key);
  if (!user && body.create) return createAccount(call, key);
  const isRight = await isPasswordOf(user, body.password);
  if (user && isRight) return { memberId: user.id };
  throw body.create
    ? refusal(409, 'email_taken', ({ auth }) => auth.emailTaken)
    : refusal(401, 'sign_in_failed', ({ auth }) => auth.signInFailed);
}

async function createAccount(
  call: Call<'POST /auth/signin'>,
  key: string,
): Promise<Admitted> {
  const { services, body, now, ip } = call;
  const { email, timezone, language = 'en' } = body;
  if (!isEmail(email)) {
    throw invalidFields(({ auth }) => ({ email: auth.badEmail }));
  }
  if (!isTimeZone(timezone)) {
    throw invalidFields((t) => ({ timezone: t.refusals.unknownTimeZone }));
  }
  const displayName =
    body.displayName ??
    email.slice(0, Math.min(email.indexOf('@'), NAME_MAX_LENGTH));
  const passwordHash = await hashNewPassword(body.password, email);
  await countSignUp(services, ip);
  const recoveryCode = newRecoveryCode();
  const member = await services.members.store.create(
    newMemberDraft({ email, displayName, timezone, language }, now),
    {
      email_key: key,
      password_hash: passwordHash,
      recovery_hash: recoveryHash(services.vault, recoveryCode),
    },
  );
  // Someone has just taken the address or the friend code, and starting over settles either.
  return member ? { memberId: member.id, recoveryCode } : admit(call, key);
}
