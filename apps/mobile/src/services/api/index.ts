export * from './address';
export * from './apiError';
export * from './call';
export { checkServer } from './checkServer';
export { apiEvents } from './events';
export { apiAddress, setApiAddress, setApiLocales } from './http';
export { sendStatements } from './sendStatements';
export { eraseTokens, keepTokens, releaseTokens, savedSignIn } from './tokens';
