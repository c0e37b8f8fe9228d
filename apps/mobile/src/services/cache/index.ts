export * from './memberStorage';
export { readStored, writeStored } from './storage';
export {
  eraseCache,
  readCachedRows,
  readCacheHead,
  saveCache,
} from './syncCache';
