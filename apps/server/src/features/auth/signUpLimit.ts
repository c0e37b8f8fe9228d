import { countAttempt } from '../../db/throttles';
import { refusal, throttled } from '../../http/refusal';
import type { Services } from '../../pipeline/services';

const HOUR = 60 * 60_000;

/** Room for a household, or a class, behind one address. */
export const SIGN_UPS_PER_HOUR = 30;

export async function countSignUp(
  { vault, clock, settings }: Services,
  ip: string,
): Promise<void> {
  const attempts = settings.signUpsPerHour ?? SIGN_UPS_PER_HOUR;
  if (attempts === 0) {
    throw refusal(403, 'sign_up_closed', ({ auth }) => auth.signUpClosed);
  }
  const limit = { name: 'signUp', attempts, windowMs: HOUR };
  const waitMs = await countAttempt(vault, limit, ip, clock().getTime());
  if (waitMs > 0) throw throttled(waitMs);
}
