import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import { money } from '@finance-habit/core/money';
import { joinBlocks } from '../blocks';
import { checkOccurrences, MAX_LINES, MAX_ROWS } from '../limits';
import type { Caution, ReadOptions, Statement } from '../reading';
import { caution, refuse, refuseValue } from '../stop';
import { requireFormatAmount } from '../values/amount';
import { currencyOf } from '../values/currency';
import { leadingDay } from '../values/date';
import { tidy } from '../values/text';
import { readDetails } from './details';

interface Field {
  tag: string;
  lines: string[];
}

interface Message {
  account: string;
  currency: string | null;
  opening?: string;
  closing?: string;
  entries: { row: number; lines: string[]; details: string[] }[];
}

const TAG = /^ *:(\d\d[A-Z]?|NS):(.*)/;
/** Value date, entry date, side with R for a reversal, funds code, amount, type, references. */
const ENTRY =
  /^(\d{6})(?:\d{4}| {4})? ?([RE]?[CD])[A-Z]? ?(\d+(?:[,.]\d*)?)(?![\d,.])(.{0,4})(.*)/;
const BALANCE = /^([CD])(\d{6})([A-Z]{3})? ?(\d+(?:[,.]\d*)?)/;
const SHORTEST_MONTH = 28;

function fieldsIn(text: string): Field[] {
  const fields: Field[] = [];
  let lines: string[] = [];
  for (const line of text.split(/[\r\n]+|@@/)) {
    const [, tag, value = ''] = TAG.exec(line) ?? [];
    if (tag) fields.push({ tag, lines: (lines = [value]) });
    // What follows the end of a message is the next one's envelope.
    else if (/^-(\}|XXX|\W*$)/.test(line)) lines = [];
    else lines.push(line);
  }
  return fields;
}

function messagesIn(text: string): Message[] {
  const messages: Message[] = [];
  let account = '';
  let row = 0;
  for (const { tag, lines } of fieldsIn(text)) {
    const value = lines[0]?.trim() ?? '';
    let message = messages.at(-1);
    if (tag === '25') account = value;
    const isNew =
      /^(25|60|61)/.test(tag) &&
      (tag === '25' || !message || message.closing !== undefined);
    if (isNew)
      messages.push((message = { account, currency: null, entries: [] }));
    if (!message) continue;
    if (/^(34|60|62)/.test(tag))
      message.currency ??= currencyOf(/[A-Z]{3}/.exec(value)?.[0] ?? '');
    if (tag.startsWith('60')) message.opening = value;
    if (tag.startsWith('62')) message.closing = value;
    if (tag === '61') message.entries.push({ row: ++row, lines, details: [] });
    if (message.closing !== undefined) continue;
    const details = message.entries.at(-1)?.details;
    if (tag === '86') lines.forEach((line) => details?.push(line));
    // The non-SWIFT field numbers its lines.
    if (tag === 'NS') lines.forEach((line) => details?.push(line.slice(2)));
  }
  return messages;
}

/** Interest is often valued on 30 February, by a calendar of twelve equal months. */
function dayIn(written: string): string | null {
  const month = `${written < '70' ? 20 : 19}${written.slice(0, 4)}`;
  const isPastEnd = /0230$|0229$/.test(written);
  return (
    leadingDay(month + written.slice(4)) ??
    (isPastEnd ? leadingDay(month + SHORTEST_MONTH) : null)
  );
}

function amountIn(figures: string, currency: string, row: number): number {
  return requireFormatAmount(
    figures.replace(/^0+(?=\d)|[,.]$/g, '').replace(',', '.'),
    currency,
    row,
  );
}

function rowOf(
  { row, lines, details }: Message['entries'][number],
  currency: string,
): SourceRow {
  const [line = '', ...more] = lines;
  const [, date = '', side, figures = '', type = '', reference = ''] =
    ENTRY.exec(line.trim()) ?? refuseValue('badAmount', row, line);
  // The reversal of a credit takes money out.
  const isOut = side === 'D' || side === 'ED' || side === 'RC';
  const size = amountIn(figures, currency, row);
  const { name, note, kind } = readDetails(details, isOut);
  const [own = '', banks = ''] = reference
    .split('//')
    .map((part) => part.replace('NONREF', ''));
  return {
    date: dayIn(date) ?? refuseValue('badDate', row, date),
    amount: money(isOut ? size : -size),
    description: name || note || kind || tidy(more.join(' ')) || tidy(own),
    memo: (name && note) || undefined,
    pending: side?.startsWith('E') || undefined,
    bankId: /[1-9]/.test(banks) ? tidy(banks) : undefined,
    bankType: kind || tidy(type) || undefined,
  };
}

function balanceIn(
  written: string | undefined,
  currency: string,
  row: number,
): SourceAccount['balance'] {
  const [, side, day = '', , figures] = BALANCE.exec(written ?? '') ?? [];
  const date = dayIn(day);
  if (!figures || !date) return null;
  const size = amountIn(figures, currency, row);
  return { amount: money(side === 'D' ? -size : size), date };
}

function accountOf(
  message: Message,
  fallbackCurrency: string,
  cautions: Caution[],
): SourceAccount {
  const currency = message.currency ?? fallbackCurrency;
  const rows = message.entries.map((entry) => rowOf(entry, currency));
  const lastRow = message.entries.at(-1)?.row ?? 1;
  const opening = balanceIn(message.opening, currency, lastRow);
  const balance = balanceIn(message.closing, currency, lastRow);
  const spent = rows.reduce((sum, { amount }) => sum + amount, 0);
  if (opening && balance && opening.amount - spent !== balance.amount)
    caution(cautions, 'balanceGap', lastRow);
  const hasPeriod = opening && balance && opening.date <= balance.date;
  return {
    // Some banks put the currency after the number.
    key:
      tidy(message.account.replace(new RegExp(`(?<=\\d) ?${currency}$`), '')) ||
      null,
    name: null,
    type: null,
    currency,
    rows,
    period: hasPeriod ? { from: opening.date, to: balance.date } : null,
    balance,
  };
}

/** Also reads MT942, the same entries without balances. */
export function readMt940(text: string, options: ReadOptions): Statement {
  checkOccurrences(text, ':61:', MAX_ROWS);
  checkOccurrences(text, '\n', 3 * MAX_LINES);
  const messages = messagesIn(text).filter(
    ({ entries, closing }) => entries.length > 0 || closing,
  );
  const last = messages.at(-1);
  if (last?.opening && last.closing === undefined)
    refuse({ cause: 'cutShort' });
  const cautions: Caution[] = [];
  return {
    accounts: joinBlocks(
      messages.map((message) => accountOf(message, options.currency, cautions)),
    ),
    namesCurrency: messages.every(({ currency }) => currency),
    cautions,
  };
}
