export * from './address';
export * from './apiError';
export * from './call';
export { checkServer } from './checkServer';
export { apiEvents } from './events';
export { setApiAddress, setApiLocales } from './target';
export { sendStatements } from './sendStatements';
export { eraseTokens, keepTokens, releaseTokens, savedSignIn } from './tokens';
