export * from './badge';
export * from './nearest';
export * from './proof';
export { watchAccounts, type SeenAccount } from './removals';
export * from './review';
