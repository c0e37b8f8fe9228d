import { createHash } from 'node:crypto';
import type { Day } from '@finance-habit/core/calendar';
import { isFarAhead, type SourceAccount } from '@finance-habit/core/intake';
import { money } from '@finance-habit/core/money';
import { readCamt } from './camt';
import { readCsv } from './csv/readCsv';
import { decode } from './decode';
import {
  binaryKindOf,
  textKindOf,
  type DocumentKind,
  type TextKind,
} from './fileKind';
import { checkTurnover, MAX_BYTES } from './limits';
import { readMt940 } from './mt940/readMt940';
import { readOfx } from './ofx';
import { readQif } from './qif';
import {
  blankLayout,
  type Format,
  type Layout,
  type ReadOptions,
  type Reading,
  type Statement,
} from './reading';
import { refuse, Stop } from './stop';
import { fold } from './values/text';
import { readHtml } from './workbook/readHtml';

/** A reader notes in `layout` what it decides, so that a question or refusal can show it too. */
type Reader<Content, Result = Statement> = (
  content: Content,
  options: ReadOptions,
  layout: Layout,
) => Result;

const TEXT_READERS: Record<TextKind, [Format, Reader<string>]> = {
  csv: ['csv', readCsv],
  ofx: ['ofx', readOfx],
  qif: ['qif', readQif],
  camt: ['camt', readCamt],
  mt940: ['mt940', readMt940],
  html: ['workbook', readHtml],
};

// Their libraries take longer to load than most statements take to read.
const DOCUMENT_READERS: Record<
  DocumentKind,
  () => Promise<Reader<Buffer, Statement | Promise<Statement>>>
> = {
  pdf: async () => (await import('./pdf/readPdf')).readPdf,
  workbook: async () => (await import('./workbook/readWorkbook')).readWorkbook,
};

async function readText(
  bytes: Buffer,
  options: ReadOptions,
  layout: Layout,
): Promise<Statement> {
  const { text, codePage, asUnchosen } = await decode(bytes, options.encoding);
  if (!/\S/.test(text)) refuse({ cause: 'empty' });
  const [format, read] = TEXT_READERS[textKindOf(text)];
  Object.assign(layout, { format, encoding: codePage });
  try {
    return read(text, options, layout);
  } finally {
    // The chosen code page is remembered by the signature, so it must not change the signature.
    if (layout.headers.some(Boolean))
      layout.signature = layout.headers.map(asUnchosen).map(fold).join('|');
  }
}

async function readAny(
  bytes: Buffer,
  options: ReadOptions,
  layout: Layout,
): Promise<Statement> {
  const kind = binaryKindOf(bytes);
  if (kind === 'image' || kind === 'archive') refuse({ cause: kind });
  if (bytes.length > MAX_BYTES) refuse({ cause: 'tooLarge' });
  if (!kind) return readText(bytes, options, layout);
  layout.format = kind;
  return (await DOCUMENT_READERS[kind]())(bytes, options, layout);
}

function signed(layout: Layout): Layout {
  const signature = createHash('sha256')
    .update(`${layout.format} ${layout.signature}`)
    .digest('hex')
    .slice(0, 16);
  return { ...layout, signature };
}

function turnedRound(account: SourceAccount): SourceAccount {
  const rows = account.rows.map((row) => ({
    ...row,
    amount: money(-row.amount),
  }));
  return { ...account, rows };
}

/** The newest balance wins, so one with a stray date would never be replaced. */
function withoutFutureBalance(
  account: SourceAccount,
  today?: Day,
): SourceAccount {
  const isStray =
    today && account.balance && isFarAhead(account.balance.date, today);
  return isStray ? { ...account, balance: null } : account;
}

/** Reads a bank's export. A file that is ambiguous gives a question, and a bad one a refusal. */
export async function readStatement(
  bytes: Buffer,
  options: ReadOptions,
): Promise<Reading> {
  const layout = blankLayout('csv');
  try {
    const statement = await readAny(bytes, options, layout);
    if (statement.accounts.every(({ rows }) => rows.length === 0)) {
      refuse({ cause: 'noTransactions' });
    }
    statement.accounts.forEach(checkTurnover);
    const accounts = statement.accounts
      .map((account) => withoutFutureBalance(account, options.today))
      .map((account) => (options.swapped ? turnedRound(account) : account));
    return { outcome: 'read', ...statement, accounts, layout: signed(layout) };
  } catch (error) {
    if (!(error instanceof Stop)) throw error;
    const { reason } = error;
    return 'refusal' in reason
      ? { outcome: 'refused', ...reason, layout: signed(layout) }
      : { outcome: 'question', ...reason, layout: signed(layout) };
  }
}
