export * from './editAccount';
export * from './editRow';
export * from './ledger';
export * from './period';
export * from './removal';
export * from './source';
export * from './takeIn';
