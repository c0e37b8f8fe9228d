export * from './saveFile';
export type * from './types';
