import { amountAt, isAmount } from './amountWords';
import { dateAt } from './dateWords';
import {
  APART,
  gapAt,
  RIGHT_TO_LEFT,
  textOf,
  type Span,
  type Spelling,
  type Word,
} from './words';

/** A date, a number with its sign and currency, or a stretch of other words. A number's span is that of its figures. */
export interface Token extends Span {
  /** A `number` has no decimals, grouping or symbol, so only its column can show it to be money. */
  kind: 'date' | 'money' | 'number' | 'text';
  text: string;
}

const AS_MONEY = /\d[.,'’ ]\d{2,3}(\D|$)|^\W*\.\d\d$|\p{Sc}|円|원/u;
const ROW_NUMBER = /^\d+\.?$/;

export function tokensOf(words: readonly Word[], spelling: Spelling): Token[] {
  const tokens: Token[] = [];
  let free = 0;
  const isApart = (at: number): boolean => gapAt(words, at) >= APART;
  const endsCell = (at: number): boolean =>
    isApart(at) || isAmount(words[at]?.text ?? '');
  const take = (
    kind: Token['kind'],
    text: string,
    from: number,
    to: number,
  ): void => {
    tokens.push({
      kind,
      text,
      left: words[from]?.left ?? 0,
      right: words[to - 1]?.right ?? 0,
    });
  };
  const takeTextUpTo = (end: number): void => {
    for (let at = free + 1; at <= end; at++) {
      if (at < end && !isApart(at)) continue;
      const text = textOf(words, free, at);
      take(
        'text',
        RIGHT_TO_LEFT.test(text) ? text.split(' ').reverse().join(' ') : text,
        free,
        at,
      );
      free = at;
    }
  };
  for (let at = 0; at < words.length; at = Math.max(at + 1, free)) {
    // A date leads its line, perhaps after a row's number or another date, or else fills a cell.
    const leads =
      at === free
        ? tokens.every(({ kind }) => kind === 'date' || kind === 'number')
        : at === 1 && ROW_NUMBER.test(words[0]?.text ?? '');
    const date = leads || isApart(at) ? dateAt(words, at, spelling) : null;
    if (date && (leads || at === 1 || endsCell(date.end))) {
      takeTextUpTo(at);
      take('date', date.text, at, (free = date.end));
      continue;
    }
    const amount = amountAt(words, at, free, spelling);
    if (!amount) continue;
    const { from, figuresEnd, to } = amount;
    const text = textOf(words, from, to);
    const startsCell = isApart(from) || from === free;
    const isMoney = AS_MONEY.test(text);
    if (isMoney ? !startsCell && !endsCell(to) : !startsCell || !isApart(to))
      continue;
    takeTextUpTo(from);
    take(isMoney ? 'money' : 'number', text, at, figuresEnd);
    free = to;
  }
  takeTextUpTo(words.length);
  return tokens;
}
