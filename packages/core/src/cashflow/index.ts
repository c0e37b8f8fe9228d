export * from './gross';
