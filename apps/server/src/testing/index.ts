export * from './client';
export * from './databases';
export * from './faults';
export * from './linking';
export * from './serverProcess';
export * from './standIn';
