export { isEncoding } from './decode';
export { MAX_BYTES, MAX_MEGABYTES, MAX_ROWS } from './limits';
export { looksLikeStatement } from './looksLikeStatement';
export * from './reading';
export { readStatement } from './readStatement';
export * from './wording';
export { writeOwnFile } from './ownFile';
