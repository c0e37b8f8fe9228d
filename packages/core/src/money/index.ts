export * from './currency';
export * from './decimal';
export * from './format';
export * from './money';
export * from './statistics';
