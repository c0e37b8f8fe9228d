export * from './quiz';
export * from './tracks';
