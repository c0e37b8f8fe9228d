export * from './coverageKind';
export * from './drift';
export * from './historicalAverage';
export * from './ranking';
export * from './report';
export * from './trend';
export * from './unusual';
