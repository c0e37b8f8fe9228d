import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 4096;

/** chardet is slow, so it sees only the stretch in which the first accent falls. */
function sampleOf(bytes: Buffer): Buffer {
  const firstAccent = bytes.toString('latin1').search(/[\x80-\xff]/);
  const start = Math.max(0, firstAccent - SAMPLE_BYTES / 4);
  return bytes.subarray(start, start + SAMPLE_BYTES);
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
