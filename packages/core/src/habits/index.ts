export * from './draft';
export * from './habit';
export * from './qualifying';
export * from './replay';
