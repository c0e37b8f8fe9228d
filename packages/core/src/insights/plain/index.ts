export { WEEKLY_HOUR } from './candidates';
export type { PlainCard, PlainFacts } from './rules';
export { SUMMARY_DAYS } from './summary';
export * from './update';
