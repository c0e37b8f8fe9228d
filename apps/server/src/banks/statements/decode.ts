import chardet from 'chardet';
import iconv from 'iconv-lite';

const BYTES_BEFORE_ACCENT = 128;
const STRETCH = /^[^]{0,1280}[\x80-\xff]{0,256}/;
const ACCENTS_TO_BE_SURE = 4;

/**
 * chardet is slow, so it sees only the stretch in which the first accent falls,
 * and several times over, since it isn't sure of UTF-8 from a single accent.
 */
function sampleOf(bytes: Buffer): Buffer {
  const raw = bytes.toString('latin1');
  const start = Math.max(0, raw.search(/[\x80-\xff]/) - BYTES_BEFORE_ACCENT);
  const [stretch = ''] = STRETCH.exec(raw.slice(start)) ?? [];
  return Buffer.from(stretch.repeat(ACCENTS_TO_BE_SURE), 'latin1');
}

export function decode(bytes: Buffer): string {
  return iconv.decode(
    bytes,
    chardet
      .analyse(sampleOf(bytes))
      .map(({ name }) => name)
      .find(iconv.encodingExists) ?? 'utf8',
  );
}
