import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const KEY_BYTES = 32;

export function newKey(): Buffer {
  return randomBytes(KEY_BYTES);
}

/** `place` is authenticated too, so a sealed value cannot be moved to another row. */
export function seal(key: Buffer, plain: Buffer, place: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(place));
  const body = [cipher.update(plain), cipher.final()];
  return Buffer.concat([nonce, cipher.getAuthTag(), ...body]);
}

/** Throws on a wrong key, a wrong place or a changed byte. */
export function unseal(key: Buffer, sealed: Buffer, place: string): Buffer {
  const bodyStart = NONCE_BYTES + TAG_BYTES;
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, key, nonce)
    .setAAD(Buffer.from(place))
    .setAuthTag(sealed.subarray(NONCE_BYTES, bodyStart));
  const body = decipher.update(sealed.subarray(bodyStart));
  return Buffer.concat([body, decipher.final()]);
}

/** A keyed hash, for looking up what must not be readable. */
export function fingerprint(key: Buffer, ...parts: string[]): string {
  const hash = createHmac('sha256', key).update(JSON.stringify(parts));
  return hash.digest('base64url');
}
