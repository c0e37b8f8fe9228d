export * from './address';
export * from './apiError';
export * from './call';
export { checkServer } from './checkServer';
export { apiEvents } from './events';
export { setApiAddress, setApiLocales } from './http';
export { eraseTokens, keepTokens, releaseTokens, savedSignIn } from './tokens';
