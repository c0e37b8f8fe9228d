import ipaddr from 'ipaddr.js';
import { countAttempt, refundAttempt, type Limit } from '../db/throttles';
import type { Services } from '../pipeline/services';
import { throttled } from './refusal';

const IPV6_NETWORK_BYTES = 8;

/** What limits count by. One IPv6 subscriber has a whole /64 to choose addresses from. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr
    .process(ip)
    .toByteArray()
    .slice(0, IPV6_NETWORK_BYTES)
    .join('.');
}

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
