export * from './badge';
export { factsOf, type Facts } from './facts';
export * from './milestones';
export * from './nearest';
export * from './proof';
export * from './review';
export { sinceJoining, type SinceJoining } from './sinceJoining';
export { followTerms, type Terms } from './terms';
export * from './tokenGoal';
