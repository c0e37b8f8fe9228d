export type { Texts } from './en';
export * from './wording';
