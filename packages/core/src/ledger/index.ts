export * from './account';
export * from './balances';
export * from './category';
export * from './coverage';
export * from './history';
export * from './rows';
export * from './runningTotal';
export * from './transaction';
