export * from './answer';
export * from './guess';
export * from './pressing';
export * from './questions';
