import type { BodyOf, OutputOf } from '@finance-habit/contract';
import { currentText } from '@/i18n';
import { ApiError, apiEvents, call, codeOf, keepTokens } from '@/services/api';
import { deviceTimezone } from '@/services/device';
import { showToast } from '@/shared/components';
import { forgetMember } from '@/store';

/** The server may have acted, though no word of it arrived. */
function isUnanswered(error: unknown): boolean {
  return error instanceof ApiError && error.problem === null;
}

/** If the new password already works, this or an earlier attempt spent the code, and another is made. */
export async function recover(
  body: BodyOf<'POST /auth/recover'>,
): Promise<OutputOf<'POST /auth/recover'>> {
  try {
    return await call('POST /auth/recover', { body });
  } catch (error) {
    if (!isUnanswered(error) && codeOf(error) !== 'recovery_failed')
      throw error;
    const { email, password } = body;
    const tokens = await call('POST /auth/signin', {
      body: { email, password, timezone: deviceTimezone() },
    }).catch(() => Promise.reject(error));
    await keepTokens(tokens);
    const made = await call('POST /me/recovery-code', { body: { password } });
    return { ...tokens, ...made };
  }
}

export async function deleteAccount(body: BodyOf<'DELETE /me'>): Promise<void> {
  try {
    await call('DELETE /me', { body });
  } catch (error) {
    // If the account is gone, this call or any later one learns it from the refresh.
    if (isUnanswered(error)) await call('GET /me').catch(() => undefined);
    throw error;
  }
  await forgetMember();
  announceDeletion();
}

function announceDeletion(): void {
  showToast(currentText().account.deletion.done);
}

export function announceLearntDeletions(): void {
  apiEvents.refreshRefused.listen(
    ({ isDeleted }) => isDeleted && announceDeletion(),
  );
}
