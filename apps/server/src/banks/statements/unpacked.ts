import { inflateRawSync } from 'node:zlib';
import { MAX_UNPACKED_BYTES } from './limits';
import { refuse } from './stop';

/**
 * The libraries unpack without a bound and outside the heap's limit, so each deflated part is measured first.
 * False when one of them is damaged, or is packed in another way.
 */
export function checkUnpackedSize(parts: Iterable<Buffer>): boolean {
  let left = MAX_UNPACKED_BYTES;
  let isSound = true;
  for (const part of parts) {
    try {
      left -= inflateRawSync(part, { maxOutputLength: left + 1 }).length;
    } catch (error) {
      if (error instanceof RangeError) left = -1;
      isSound = false;
    }
    if (left < 0) refuse({ cause: 'unpacksTooLarge' });
  }
  return isSound;
}

export function* placesOf(bytes: Buffer, mark: string): Generator<number> {
  for (let at = bytes.indexOf(mark); at >= 0; at = bytes.indexOf(mark, at + 1))
    yield at;
}
