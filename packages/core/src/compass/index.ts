export * from './pace';
export * from './usualMonth';
