export * from './card';
export * from './reminder';
