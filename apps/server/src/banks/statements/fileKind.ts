export type DocumentKind = 'pdf' | 'workbook';
export type TextKind = 'csv' | 'ofx' | 'qif' | 'camt' | 'mt940' | 'html';

type BinaryKind = DocumentKind | 'image' | 'archive';

const HEAD_LENGTH = 4096;

// Matched against a file's first bytes, one character for each.
const BINARY_KINDS: [BinaryKind, RegExp][] = [
  [
    'image',
    /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|II\*\0|MM\0\*|BM.{4}\0{4}|RIFF.{4}WEBP|.{4}ftyp)/s,
  ],
  [
    'workbook',
    /^\xd0\xcf\x11\xe0|^\x09[\0\x02\x04\x08].\0|^PK\x03\x04.*(\[Content_Types\]|xl\/|docProps\/|_rels\/|opendocument|mimetype|META-INF\/manifest|\.iwa)|<(\w+:)?Workbook\b/s,
  ],
  ['archive', /^(PK\x03\x04|\x1f\x8b|Rar!|7z\xbc\xaf)/],
  // Some banks' servers put a few lines before it, which the format allows.
  ['pdf', /^.{0,1024}%PDF-\d\.\d/s],
];

/** Goes by content, since banks name their files freely. Undefined for text. */
export function binaryKindOf(bytes: Buffer): BinaryKind | undefined {
  const head = bytes.toString('latin1', 0, HEAD_LENGTH);
  return BINARY_KINDS.find(([, start]) => start.test(head))?.[0];
}

export function textKindOf(text: string): TextKind {
  // A signed CAMT file starts with a long envelope.
  const head = text.trimStart().slice(0, 8 * HEAD_LENGTH);
  if (/^(OFXHEADER|<)/im.test(head) && /<OFX[\s>]/i.test(head)) return 'ofx';
  if (/^<.*[<:]BkToCstmr(Stmt|AcctRpt|DbtCdtNtfctn)\b/s.test(head))
    return 'camt';
  if (/^<.*(?<=<)(!doctype html|html|table|meta|head|style)\b/is.test(head))
    return 'html';
  if (/:(20|25):/.test(head) && /(^|@@) *:(60[FM]|61):/m.test(head))
    return 'mt940';
  const isQif =
    /^!(Type|Account|Option|Clear)\b/im.test(head) ||
    (/^\^\s*$/m.test(head) && /^D\s?\d/m.test(head));
  return isQif ? 'qif' : 'csv';
}
