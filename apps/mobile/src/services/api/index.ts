export * from './address';
export * from './apiError';
export * from './call';
export { apiEvents } from './events';
export { setApiLocales } from './http';
export { eraseTokens, keepTokens, releaseTokens, savedSignIn } from './tokens';
