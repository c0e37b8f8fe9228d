import Papa from 'papaparse';
import { checkOccurrences, checkStretch, MAX_LINES } from '../limits';
import { looksLikeTransaction, MAX_COLUMNS, type Line } from '../table/line';
import { bestOf, commonest, countOf } from '../values/tally';

const SEPARATORS = ['\t', ';', ',', '|', '~', '^', ':'];
const SAMPLE_CHARACTERS = 12_000;
const SAMPLE_ROWS = 80;
const CHARACTERS_PER_SLICE = 256 * 1024;

function parse(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' });
}

/** A stray quote would swallow the rows after it, so such a file is read one line at a time. */
function parseLine(line: string, delimiter: string): string[] {
  if (!line.includes('"')) return line.split(delimiter);
  const { data, errors } = parse(line, delimiter);
  if (errors.length === 0) return data[0] ?? [];
  return line.split(delimiter).map((cell) => cell.replace(/^"|"$/g, ''));
}

function rowsIn(text: string, delimiter: string): string[][] {
  // Some banks pad before an opening quote, or write ="0012" to keep a spreadsheet from dropping zeros.
  const padded = new RegExp(
    `(^|[\\${delimiter}])(?: {1,40}|=)"(?!["\\${delimiter}\\n])`,
    'gm',
  );
  const unpadded = text.includes('"') ? text.replace(padded, '$1"') : text;
  const { data, errors } = parse(unpadded, delimiter);
  if (errors.length === 0) return data;
  return unpadded.split('\n').map((line) => parseLine(line, delimiter));
}

function trimmed(cells: readonly string[]): string[] {
  return (cells.length > MAX_COLUMNS ? cells.slice(0, MAX_COLUMNS) : cells).map(
    (cell) => cell.trim(),
  );
}

/** The right separator is the one that lays bare dates and amounts, in rows of even width. */
function fitOf(sample: string, delimiter: string): number {
  if (!sample.includes(delimiter)) return 0;
  const rows = rowsIn(sample.split('\n', SAMPLE_ROWS).join('\n'), delimiter)
    .filter((cells) => cells.length > 1)
    .map(trimmed);
  const width = commonest(rows.map(({ length }) => length));
  const even = countOf(rows, ({ length }) => length === width);
  return countOf(rows, looksLikeTransaction) + even / (SAMPLE_ROWS + 1);
}

function bestSeparator(text: string): { delimiter: string; fit: number } {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const fits = SEPARATORS.map((delimiter) => ({
    delimiter,
    fit: fitOf(sample, delimiter),
  }));
  return bestOf(fits, ({ fit }) => fit) ?? { delimiter: ',', fit: 0 };
}

const LABELLED_LINE = /^([^:\n]{1,30}):(.*)$/gm;

/** One paragraph for each transaction, with a "Label: value" line for each field. */
function labelledLinesAsTable(text: string): string {
  let header = '';
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => {
      const fields = [...paragraph.matchAll(LABELLED_LINE)];
      if (fields.length < 3) return paragraph;
      const [labels = '', values] = [1, 2].map((part) =>
        fields.map((field) => field[part]?.trim()).join('\t'),
      );
      const isFirst = labels !== header;
      header = labels;
      return isFirst ? `${labels}\n${values}` : values;
    })
    .join('\n');
}

/** Other shapes that a table comes in, tried only when no separator shows a transaction. */
const RESHAPINGS: ((text: string) => string)[] = [
  // A spreadsheet that opened the file as one column saves each row as one quoted cell.
  (text) =>
    text.replace(/^"(.*)"[,;]*$/gm, (_, row: string) =>
      row.replaceAll('""', '"'),
    ),
  // Cells in single quotes.
  (text) =>
    text.replaceAll('"', '""').replace(/(?<=^|[,;\t])'|'(?=[,;\t]|$)/gm, '"'),
  labelledLinesAsTable,
  // Columns lined up with spaces.
  (text) => text.replace(/ {2,}/g, '\t'),
];

function tableText(raw: string): { text: string; delimiter: string } {
  const text = raw.includes('\r') ? raw.replace(/\r{0,2}\n|\r/g, '\n') : raw;
  checkOccurrences(text, '\n', MAX_LINES);
  const { delimiter, fit } = bestSeparator(text);
  for (const reshape of fit < 1 ? RESHAPINGS : []) {
    const other = bestSeparator(reshape(text.slice(0, SAMPLE_CHARACTERS)));
    if (other.fit >= 1)
      return { text: reshape(text), delimiter: other.delimiter };
  }
  return { text, delimiter };
}

/** The end of a line at or after `from` that is outside quotes, counting from `start`. */
function sliceEnd(text: string, start: number, from: number): number {
  let isQuoted = false;
  for (let at = start; at < text.length; at++) {
    const character = text[at];
    if (character === '"') isQuoted = !isQuoted;
    else if (
      character === '\n' &&
      at >= from &&
      (!isQuoted || at >= from + SAMPLE_CHARACTERS)
    )
      return at;
  }
  return text.length;
}

/** The file's rows that hold anything, with their cells trimmed. */
export function splitLines(raw: string): { lines: Line[]; delimiter: string } {
  const { text, delimiter } = tableText(raw);
  const lines: Line[] = [];
  let row = 0;
  for (let start = 0; start < text.length;) {
    const from = start + CHARACTERS_PER_SLICE;
    const end = from < text.length ? sliceEnd(text, start, from) : text.length;
    checkStretch(end - start);
    for (const rawCells of rowsIn(text.slice(start, end), delimiter)) {
      row++;
      const cells = trimmed(rawCells);
      if (cells.some(Boolean)) lines.push({ row, cells });
    }
    start = end + 1;
  }
  return { lines, delimiter };
}
