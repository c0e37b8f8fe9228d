import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { MAX_BYTES } from './limits';

// The Central European, Baltic, Arabic, Thai and Big5 pages are left out: a statement has so few
// words that each of them was chosen for Western files too.
const ENCODINGS = `ascii utf-8 utf-16 utf-16-le utf-16-be
  windows-1252 windows-1251 windows-1253 windows-1254 windows-1255 cp932 cp949 gb18030`;

export function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS.split(/\s+/),
    maxBytes: MAX_BYTES,
  });
  return iconv.decode(bytes, encoding ?? 'utf-8');
}
