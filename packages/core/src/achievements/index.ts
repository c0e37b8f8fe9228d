export * from './badge';
export { factsOf, type Facts } from './facts';
export * from './nearest';
export * from './proof';
export * from './review';
export { followTerms, type Terms } from './terms';
export * from './tokenGoal';
