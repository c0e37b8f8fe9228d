import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { MAX_BYTES } from './limits';

// The other pages are never guessed: a statement has so few words that they were chosen for Western files too.
const GUESSED = `ascii utf-8 utf-16 utf-16-le utf-16-be
  windows-1252 windows-1251 windows-1253 windows-1254 windows-1255 cp932 cp949 gb18030`.split(
  /\s+/,
);

/** In an XML declaration, an HTML meta tag or an OFX header. */
const DECLARATION =
  /(?:<\?xml[^>]*\bencoding=|<meta[^>]*\bcharset=|\bCHARSET:)["' ]?([\w-]+)/i;
const HEAD_LENGTH = 2048;

export function isEncoding(name: string): boolean {
  return iconv.encodingExists(name) && !/^(hex|base64|binary)$/i.test(name);
}

function isUnicode(name: string): boolean {
  return /^(utf|(us-?)?ascii)/i.test(name);
}

export interface Decoded {
  text: string;
  /** Null for Unicode. */
  codePage: string | null;
  /** A part of the text as it reads when no code page is chosen. */
  asUnchosen: (part: string) => string;
}

async function guessedEncoding(bytes: Buffer): Promise<string> {
  // The detector takes longer to load than most statements take to read. UTF-16 is full of zeros.
  if (isUtf8(bytes) && !bytes.includes(0)) return 'utf-8';
  const { chardet } = await import('jschardet');
  return (
    chardet.detect(bytes, { includeEncodings: GUESSED, maxBytes: MAX_BYTES })
      .encoding ?? 'utf-8'
  );
}

/** Unicode proves itself, and many files that hold it declare something else. A choice outranks a declaration. */
export async function decode(bytes: Buffer, chosen?: string): Promise<Decoded> {
  const guessed = await guessedEncoding(bytes);
  const declared =
    DECLARATION.exec(bytes.toString('latin1', 0, HEAD_LENGTH))?.[1] ?? '';
  if (isUnicode(guessed))
    return {
      text: iconv.decode(bytes, guessed),
      codePage: null,
      asUnchosen: (part) => part,
    };
  const unchosen =
    isEncoding(declared) && !isUnicode(declared) ? declared : guessed;
  const codePage = chosen ?? unchosen;
  return {
    text: iconv.decode(bytes, codePage),
    codePage: codePage.toLowerCase().replace(/^(?=125\d$)/, 'windows-'),
    asUnchosen: (part) => iconv.decode(iconv.encode(part, codePage), unchosen),
  };
}
