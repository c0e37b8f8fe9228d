export * from './added';
export * from './bills';
export * from './cadence';
export * from './replacement';
export * from './series';
export * from './decision';
export { latestOf } from './charges';
export { hasBillCategory } from './billRhythm';
