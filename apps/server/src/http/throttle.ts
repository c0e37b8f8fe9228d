import { countAttempt, refundAttempt, type Limit } from '../db/throttles';
import type { Services } from '../pipeline/services';
import { throttled } from './refusal';

/**
 * Runs `guess` within every limit. It is counted first, so that guesses sent
 * together cannot outrun the limit, and taken back unless it throws.
 */
export async function limitFailures<Result>(
  { vault, clock }: Services,
  limits: readonly [limit: Limit, who: string][],
  guess: () => Promise<Result>,
): Promise<Result> {
  for (const [limit, who] of limits) {
    const waitMs = await countAttempt(vault, limit, who, clock().getTime());
    if (waitMs > 0) throw throttled(waitMs);
  }
  const result = await guess();
  for (const [limit, who] of limits) await refundAttempt(vault, limit, who);
  return result;
}
