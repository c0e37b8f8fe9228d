export * from './drift';
export * from './historicalAverage';
export * from './unusual';
