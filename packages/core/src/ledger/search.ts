import type { Decimal } from '../money';

interface Searchable {
  description: string;
  merchantName: string | null;
  foundName?: string;
  note?: string;
}

/** What else a row can be found by. */
export interface Extras<Row> {
  amountOf: (row: Row) => Decimal;
  categoryNameOf: (row: Row) => string;
}

const ACCENTED: Record<string, string> = {
  a: 'aàáâãäåą',
  c: 'cçćč',
  e: 'eèéêëěę',
  i: 'iìíîï',
  n: 'nñńň',
  o: 'oòóôõöøő',
  s: 'sśšş',
  u: 'uùúûüůű',
  y: 'yýÿ',
  z: 'zźżž',
};
const APOSTROPHE = "['’‘`´]";
/** A sign, or a currency's symbol with any letters before it, as in "R$". */
const AROUND_AMOUNT = /^[-+−]|[-+−]$|[a-z]{0,2}\$-?|[£¥\u20a0-\u20bf]-?/g;

function patternFor(word: string): RegExp {
  const letters = word
    .normalize('NFD')
    .replace(new RegExp(`[\\u0300-\\u036f]|${APOSTROPHE}`, 'g'), '')
    .normalize();
  const source = [...letters].map((letter) =>
    letter in ACCENTED
      ? `[${ACCENTED[letter]}]`
      : letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'),
  );
  return new RegExp(source.join(`${APOSTROPHE}?`), 'i');
}

/** "1.250" is a thousand and more in Madrid, and a little over one in Kuwait. */
function amountsIn(word: string): string[] {
  const digits = word.replace(AROUND_AMOUNT, '');
  if (!/^(\d[\d.,]*)?$/.test(digits)) return [];
  const plain = digits.replace(/[.,](?=\d{3})/g, '');
  return [plain, digits].map((amount) => amount.replace(',', '.'));
}

function isIn(text: string | null | undefined, pattern: RegExp): boolean {
  return !!text && pattern.test(text);
}

/** Every word must be in a row's names, text, note or category, or start its amount. Case, accents and apostrophes do not matter. */
export function searchFor<Row extends Searchable>(
  text: string,
  { amountOf, categoryNameOf }: Extras<Row>,
): (row: Row) => boolean {
  const words = text
    .toLowerCase()
    .split(/\s+/)
    .map((word) => ({ pattern: patternFor(word), amounts: amountsIn(word) }));
  return (row) =>
    words.every(
      ({ pattern, amounts }) =>
        pattern.test(row.description) ||
        isIn(row.merchantName, pattern) ||
        isIn(row.foundName, pattern) ||
        isIn(row.note, pattern) ||
        pattern.test(categoryNameOf(row)) ||
        amounts.some((start) =>
          amountOf(row).replace('-', '').startsWith(start),
        ),
    );
}
