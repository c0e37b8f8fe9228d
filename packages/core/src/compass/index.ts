export * from './pace';
export * from './reading';
export * from './snapshot';
export * from './usualMonth';
