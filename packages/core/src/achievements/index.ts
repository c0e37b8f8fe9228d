export * from './badge';
export type { BadgeInputs, FollowedAdvice } from './facts';
export * from './nearest';
export * from './proof';
export { watchAccounts, type SeenAccount } from './removals';
export * from './review';
