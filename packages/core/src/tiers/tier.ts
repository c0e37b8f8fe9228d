export const TIERS = ['free', 'trial', 'premium'] as const;

export type Tier = (typeof TIERS)[number];

export interface Subscription {
  tier: Tier;
  /** An ISO instant. It stays after the trial ends, because each account gets one trial. */
  trialEndsAt: string | null;
}

/** The tier in force at `now`, in milliseconds since 1970. */
export function tierAt({ tier, trialEndsAt }: Subscription, now: number): Tier {
  if (tier !== 'trial') return tier;
  return trialEndsAt && now < Date.parse(trialEndsAt) ? 'trial' : 'free';
}

export function hasPremium(subscription: Subscription, now: number): boolean {
  return tierAt(subscription, now) !== 'free';
}

export const TRIAL_DAYS = 14;

const DAY_MS = 24 * 60 * 60 * 1000;

export function canStartTrial({ tier, trialEndsAt }: Subscription): boolean {
  return tier === 'free' && trialEndsAt === null;
}

/** Counted in hours and not in calendar days, so that no clock change or journey stretches it. */
export function trialFrom(now: number): Subscription {
  const trialEndsAt = new Date(now + TRIAL_DAYS * DAY_MS).toISOString();
  return { tier: 'trial', trialEndsAt };
}
