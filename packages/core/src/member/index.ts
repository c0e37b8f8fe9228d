export * from './credentials';
export * from './problems';
export * from './profile';
