export * from './choices';
export * from './importFiles';
export { LIMITS, PastLimit } from './limits';
export * from './report';
export type { Placement } from './placement';
export { mergeAnswers, type ReadFile } from './readFile';
