export { WEEKLY_HOUR } from './candidates';
export type { PlainCard, PlainFacts } from './rules';
export * from './update';
