import { read, type ParsingOptions, type WorkBook } from '@e965/xlsx';
import { runInNewContext } from 'node:vm';
import { LIMITS, MAX_LINES } from '../limits';
import { refuse } from '../stop';
import { checkUnpackedSize, placesOf } from '../unpacked';

/** SheetJS would take anything shorter for text. */
const SMALLEST_WORKBOOK = 64;
const ENTRY = { mark: 'PK\x01\x02', size: 46, startAt: 42 };
const HEADER = { size: 30, methodAt: 8, lengthsAt: 26 };
const DEFLATED = 8;

// A formula counts as the value that was saved with it.
const OPTIONS: ParsingOptions = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellFormula: false,
  cellHTML: false,
  sheetRows: MAX_LINES + 1,
};

function* deflatedParts(bytes: Buffer): Generator<Buffer> {
  for (const entry of placesOf(bytes, ENTRY.mark)) {
    const start =
      entry + ENTRY.size <= bytes.length
        ? bytes.readUInt32LE(entry + ENTRY.startAt)
        : Infinity;
    if (
      start + HEADER.size > bytes.length ||
      bytes.readUInt16LE(start + HEADER.methodAt) !== DEFLATED
    )
      continue;
    const lengths =
      bytes.readUInt16LE(start + HEADER.lengthsAt) +
      bytes.readUInt16LE(start + HEADER.lengthsAt + 2);
    yield bytes.subarray(start + HEADER.size + lengths);
  }
}

export function openWorkbook(bytes: Buffer): WorkBook {
  if (
    bytes.length < SMALLEST_WORKBOOK ||
    !checkUnpackedSize(deflatedParts(bytes))
  )
    refuse({ cause: 'damaged' });
  try {
    // SheetJS loops for ever on some damaged files, and only a script's timeout can end that from within.
    return runInNewContext(
      'open()',
      { open: () => read(bytes, OPTIONS) },
      { timeout: 1000 * LIMITS.tooSlow },
    ) as WorkBook;
  } catch (error) {
    const message = String(error);
    if (/timed out/.test(message)) refuse({ cause: 'tooSlow' });
    if (/password/i.test(message)) refuse({ cause: 'lockedWorkbook' });
    // A letter or a slide show comes in the same containers.
    refuse({
      cause: /find workbook/i.test(message) ? 'notStatement' : 'damaged',
    });
  }
}
