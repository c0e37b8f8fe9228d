export * from './credentials';
export * from './privateHost';
export * from './problems';
export * from './profile';
