import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { MAX_BYTES } from './limits';

// One code page for each alphabet: a statement has too few words to tell the Latin ones apart.
// The Arabic page is left out: it shares French's small letters, and was chosen for a third of Western files.
const ENCODINGS = `ascii utf-8 utf-16 utf-16-le utf-16-be
  windows-1252 windows-1251 windows-1253 windows-1255 cp932 cp949`;

export function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS.split(/\s+/),
    maxBytes: MAX_BYTES,
  });
  return iconv.decode(bytes, encoding ?? 'utf-8');
}
