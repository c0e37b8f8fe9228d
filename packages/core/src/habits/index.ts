export * from './draft';
export * from './habit';
export * from './qualifying';
export * from './replay';
export * from './standing';
export * from './templates';
