import type { Format, OtherKind } from './reading';

const HEAD_LENGTH = 4096;

// Matched against a file's first bytes, one character for each.
const OTHER_KINDS: [OtherKind, RegExp][] = [
  ['pdf', /^\s*%PDF-/],
  [
    'image',
    /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|II\*\0|MM\0\*|BM.{4}\0{4}|RIFF.{4}WEBP|.{4}ftyp)/s,
  ],
  [
    'workbook',
    /^\xd0\xcf\x11\xe0|^PK\x03\x04.*(\[Content_Types\]|xl\/|docProps\/|_rels\/|opendocument|\.iwa)|<Workbook\b/s,
  ],
  ['archive', /^(PK\x03\x04|\x1f\x8b|Rar!|7z\xbc\xaf)/],
  ['webPage', /^\W*<(!doctype html|html|table|meta|head|style)\b/i],
];

/** What a file is, when it is something that members mistake for a statement export. */
export function otherKindOf(bytes: Buffer): OtherKind | undefined {
  const head = bytes.toString('latin1', 0, HEAD_LENGTH);
  return OTHER_KINDS.find(([, start]) => start.test(head))?.[0];
}

/** Goes by content, since banks name their files freely. */
export function formatOf(text: string): Format {
  // A signed CAMT file starts with a long envelope.
  const head = text.trimStart().slice(0, 8 * HEAD_LENGTH);
  if (/^(OFXHEADER|<)/im.test(head) && /<OFX[\s>]/i.test(head)) return 'ofx';
  if (/^<.*[<:]BkToCstmr(Stmt|AcctRpt|DbtCdtNtfctn)\b/s.test(head)) {
    return 'camt';
  }
  const isQif =
    /^!(Type|Account|Option|Clear)\b/im.test(head) ||
    (/^\^\s*$/m.test(head) && /^D\s?\d/m.test(head));
  return isQif ? 'qif' : 'csv';
}
