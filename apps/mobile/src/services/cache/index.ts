export * from './memberStorage';
export * from './outboxStorage';
export { oneAtATime, readStored, writeStored } from './storage';
export {
  CACHE_VERSION,
  eraseCache,
  readCachedRows,
  readCacheHead,
  saveCache,
} from './syncCache';
