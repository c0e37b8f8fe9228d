export * from './ledger';
export * from './source';
