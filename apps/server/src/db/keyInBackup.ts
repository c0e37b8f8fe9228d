import { randomBytes, scryptSync } from 'node:crypto';
import { OperatorError } from './operatorError';
import { KEY_BYTES, seal, unseal } from './sealing';

/** The server key under a passphrase. Its cost is part of the backup format. */
export interface LockedKey {
  salt: Buffer;
  sealed: Buffer;
}

const SCRYPT = { N: 2 ** 17, r: 8, p: 1, maxmem: 2 ** 28 };
const SALT_BYTES = 16;
const PLACE = 'backup';

function stretch(passphrase: string, salt: Buffer): Buffer {
  return scryptSync(passphrase.normalize(), salt, KEY_BYTES, SCRYPT);
}

export function lockKey(serverKey: Buffer, passphrase: string): LockedKey {
  const salt = randomBytes(SALT_BYTES);
  return { salt, sealed: seal(stretch(passphrase, salt), serverKey, PLACE) };
}

export function unlockKey(locked: LockedKey, passphrase: string): Buffer {
  const key = stretch(passphrase, locked.salt);
  try {
    return unseal(key, locked.sealed, PLACE);
  } catch {
    throw new OperatorError(
      "That is not this backup's passphrase. Nothing was restored.",
    );
  }
}
