import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { getDocumentProxy } from 'unpdf';
import { LIMITS } from '../limits';
import { refuse, Stop } from '../stop';
import { countOf, commonest } from '../values/tally';
import { checkUnpackedSize, placesOf } from '../unpacked';

/** A run of text where it is printed, in points from the page's top left. `y` is its baseline. */
export interface Piece {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
}

type Document = Awaited<ReturnType<typeof getDocumentProxy>>;

const ZLIB_HEADER = 2;
const DICTIONARY_LENGTH = 400;
/** Text this many times the usual size is a watermark or a logo. */
const GIANT = 3;

/** Chinese, Japanese and Korean fonts may only name the table that gives their characters. */
class CharacterMaps {
  async fetch({ name }: { name: string }): Promise<object> {
    const path = createRequire(import.meta.url).resolve(
      `pdfjs-dist/cmaps/${name.replace(/[^\w-]/g, '')}.bcmap`,
    );
    return {
      cMapData: new Uint8Array(await readFile(path)),
      isCompressed: true,
    };
  }
}

/** Pictures are left out, since they are never unpacked. */
function* streamsIn(bytes: Buffer): Generator<Buffer> {
  for (const at of placesOf(bytes, 'stream')) {
    const dictionary =
      bytes
        .toString('latin1', Math.max(0, at - DICTIONARY_LENGTH), at)
        .split('obj')
        .at(-1) ?? '';
    const lineEnd =
      /^stream[ \r]*\n?/.exec(bytes.toString('latin1', at, at + 12))?.[0] ?? '';
    if (!dictionary.endsWith('end') && !/\/Subtype\s*\/Image/.test(dictionary))
      yield bytes.subarray(at + lineEnd.length + ZLIB_HEADER);
  }
}

async function piecesOn(document: Document, number: number): Promise<Piece[]> {
  const page = await document.getPage(number);
  const { items } = await page.getTextContent();
  const texts = items.flatMap((item) =>
    'str' in item && item.str.trim() ? item : [],
  );
  const degreesOf = ([a = 0, b = 0]: number[]): number =>
    Math.round((Math.atan2(b, a) * 180) / Math.PI / 4) * 4;
  // The page may lie on its side. Text at any other angle is a watermark or a note in the margin.
  const usual =
    commonest(texts.map(({ transform }) => degreesOf(transform))) ?? 0;
  const angle = (Math.round(usual / 90) * Math.PI) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const pieces = texts
    .filter(({ transform }) => degreesOf(transform) === usual)
    .map(({ str, width, transform }) => {
      const [a = 0, b = 0, c = 0, d = 0, x = 0, y = 0] = transform as number[];
      const left = x * cos + y * sin;
      // A mirrored page has its first line at the foot.
      const down = a * d < b * c ? -1 : 1;
      return {
        text: str,
        left,
        right: left + width,
        y: down * (x * sin - y * cos),
        size: Math.hypot(c, d) || 1,
      };
    });
  page.cleanup();
  const usualSize = commonest(pieces.map(({ size }) => Math.round(size))) || 1;
  return pieces.filter(({ size }) => size < GIANT * usualSize);
}

/** Only text is taken: nothing is drawn, no script runs, and no link or attachment is opened. */
export async function pagesIn(
  bytes: Buffer,
  password: string | undefined,
): Promise<Piece[][]> {
  checkUnpackedSize(streamsIn(bytes));
  const pages: Piece[][] = [];
  let document: Document | undefined;
  try {
    document = await getDocumentProxy(new Uint8Array(bytes), {
      password,
      isEvalSupported: false,
      useSystemFonts: false,
      CMapReaderFactory: CharacterMaps,
      verbosity: 0,
    });
    if (document.numPages > LIMITS.tooManyPages)
      refuse({ cause: 'tooManyPages' });
    for (let number = 1; number <= document.numPages; number++)
      pages.push(await piecesOn(document, number));
  } catch (error) {
    if (error instanceof Stop) throw error;
    if ((error as Error).name !== 'PasswordException')
      refuse({ cause: 'damaged' });
    refuse({ cause: password ? 'wrongPassword' : 'needsPassword' });
  } finally {
    await document?.destroy();
  }
  // A scanner may stamp each page with its own name.
  if (
    countOf(pages, ({ length }) => length > 2) === 0 &&
    !pages.flat().some(({ text }) => /\d[.,]\d/.test(text))
  )
    refuse({ cause: 'scan' });
  return pages;
}
