export * from './pace';
export * from './usualMonth';
export * from './snapshot';
