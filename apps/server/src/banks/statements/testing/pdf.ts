import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

export interface PdfStyle {
  password?: string;
  font?: 'Helvetica' | 'Courier';
  /** Printed large and aslant across each page. */
  watermark?: string;
  isSideways?: boolean;
  /** Prints each letter by itself, as some generators do. */
  isLetterByLetter?: boolean;
}

const load = createRequire(import.meta.url);
const SIZE = 8;
const LINE_STEP = 13;
const FAR_EDGE = 800;
const MARGIN = 40;
const CJK = /[\u2e80-\u9fff\uff00-\uffef]/;
const WESTERN = /^[ -ÿ€–—’•]*$/;

/** Like many banks' files, this names a Chinese font and its character map without embedding either. */
function addChineseFont(document: PDFKit.PDFDocument): void {
  const system = {
    Registry: new String('Adobe'),
    Ordering: new String('GB1'),
    Supplement: 2,
  };
  const descriptor = {
    Type: 'FontDescriptor',
    FontName: 'STSong-Light',
    Flags: 6,
  };
  const font = document.ref({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'STSong-Light',
    Encoding: 'UniGB-UCS2-H',
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: 'STSong-Light',
        CIDSystemInfo: system,
        FontDescriptor: descriptor,
        W: [1, 95, 500],
      },
    ],
  });
  font.end(undefined);
  document.page.fonts.CJK = font;
}

function print(
  document: PDFKit.PDFDocument,
  text: string,
  stop: string,
  y: number,
  style: PdfStyle,
): void {
  const isChinese = CJK.test(text);
  document.font(
    WESTERN.test(text)
      ? (style.font ?? 'Helvetica')
      : load.resolve(
          '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
        ),
  );
  const width = isChinese
    ? [...text].reduce(
        (sum, letter) => sum + (CJK.test(letter) ? SIZE : SIZE / 2),
        0,
      )
    : document.widthOfString(text);
  let x =
    Math.min(parseFloat(stop.replace(/^[>^]/, '')) || 0, FAR_EDGE) -
    (stop.startsWith('>') ? width : stop.startsWith('^') ? width / 2 : 0);
  if (isChinese) {
    if (!document.page.fonts.CJK) addChineseFont(document);
    document.addContent(
      `BT /CJK ${SIZE} Tf 1 0 0 -1 ${x} ${y} Tm <${Buffer.from(text, 'utf16le').swap16().toString('hex')}> Tj ET`,
    );
    return;
  }
  for (const piece of style.isLetterByLetter ? [...text] : [text]) {
    document.text(piece, x, y, { lineBreak: false, baseline: 'alphabetic' });
    x += document.widthOfString(piece);
  }
}

/**
 * Prints lines whose cells are parted by "|". "@ 40 >300 ^400" sets where the next lines' cells start, end
 * or are centred, "---" starts a page, and a line that starts with "~" is half a step below the one above.
 */
export function aPdf(text: string, style: PdfStyle = {}): Promise<Buffer> {
  const Document = load('pdfkit') as typeof import('pdfkit');
  const document = new Document({
    autoFirstPage: false,
    userPassword: style.password,
    pdfVersion: '1.7',
    info: { CreationDate: new Date(0) },
  });
  let stops = [String(MARGIN)];
  for (const page of text.split(/^\s*---$/m)) {
    document
      .addPage({ size: style.isSideways ? [842, 842] : 'A4', margin: 0 })
      .font('Helvetica');
    if (style.isSideways) document.rotate(90, { origin: [421, 421] });
    if (style.watermark)
      document
        .save()
        .rotate(-35, { origin: [300, 200] })
        .fontSize(20)
        .text(style.watermark, 120, 160)
        .restore();
    document.fontSize(SIZE);
    let y = MARGIN;
    for (const line of page.split('\n').map((one) => one.trim())) {
      if (line.startsWith('@')) {
        stops = line.split(/\s+/).slice(1);
        continue;
      }
      y += line.startsWith('~') ? LINE_STEP * 0.4 : LINE_STEP;
      line
        .replace(/^~/, '')
        .split('|')
        .forEach(
          (cell, at) =>
            cell.trim() &&
            print(document, cell.trim(), stops[at] ?? '0', y, style),
        );
    }
  }
  document.end();
  return buffer(document);
}
