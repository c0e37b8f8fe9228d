export * from './memberStorage';
export * from './outboxStorage';
export { oneAtATime, readStored, writeStored } from './storage';
export {
  eraseCache,
  readCachedRows,
  readCacheHead,
  saveCache,
} from './syncCache';
