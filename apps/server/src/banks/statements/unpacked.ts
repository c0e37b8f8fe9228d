import { constants, inflateRawSync } from 'node:zlib';
import { MAX_UNPACKED_BYTES } from './limits';
import { refuse } from './stop';

/** The libraries unpack without a bound and outside the heap's limit, so each packed part is measured first. */
export function checkUnpackedSize(parts: Iterable<Buffer>): void {
  let left = MAX_UNPACKED_BYTES;
  for (const part of parts) {
    try {
      left -= inflateRawSync(part, {
        maxOutputLength: left + 1,
        finishFlush: constants.Z_SYNC_FLUSH,
      }).length;
    } catch (error) {
      // Any other error is a part that is not deflated, or one that the library will report.
      if (error instanceof RangeError) left = -1;
    }
    if (left < 0) refuse({ cause: 'unpacksTooLarge' });
  }
}

export function* placesOf(bytes: Buffer, mark: string): Generator<number> {
  for (let at = bytes.indexOf(mark); at >= 0; at = bytes.indexOf(mark, at + 1))
    yield at;
}
