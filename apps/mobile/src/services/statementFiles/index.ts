export * from './pickFiles';
export * from './receiveFiles';
export type * from './types';
