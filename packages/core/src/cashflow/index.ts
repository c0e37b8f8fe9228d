export * from './gross';
export * from './upcoming';
export * from './weeks';
