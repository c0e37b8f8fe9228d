import { randomBytes } from 'node:crypto';

export function newId(): string {
  return randomBytes(12).toString('base64url');
}

/** Short ids for one import, which would spend much of its time drawing a random one for each row. */
export function idSequence(): () => string {
  const prefix = randomBytes(6).toString('base64url');
  let count = 0;
  return () => prefix + (count++).toString(36);
}
