import { createHash } from 'node:crypto';
import type { Day } from '@finance-habit/core/calendar';
import { isFarAhead, type SourceAccount } from '@finance-habit/core/intake';
import { money } from '@finance-habit/core/money';
import { readCamt } from './camt';
import { readCsv } from './csv/readCsv';
import { decode } from './decode';
import { formatOf, otherKindOf } from './fileKind';
import { checkTurnover, MAX_BYTES } from './limits';
import { readOfx } from './ofx';
import { readQif } from './qif';
import type {
  Format,
  Layout,
  ReadOptions,
  Reading,
  Statement,
} from './reading';
import { refuse, Stop } from './stop';

/** A reader notes in `layout` what it decides, so that a question or refusal can show it too. */
type Reader = (text: string, options: ReadOptions, layout: Layout) => Statement;

const READERS: Record<Format, Reader> = {
  csv: readCsv,
  ofx: readOfx,
  qif: readQif,
  camt: readCamt,
};

function textOf(bytes: Buffer): string {
  const otherKind = otherKindOf(bytes);
  if (otherKind) refuse({ cause: otherKind });
  if (bytes.length > MAX_BYTES) refuse({ cause: 'tooLarge' });
  const text = decode(bytes);
  if (!/\S/.test(text)) refuse({ cause: 'empty' });
  return text;
}

function blankLayout(format: Format): Layout {
  return {
    format,
    signature: '',
    headers: [],
    sampleRows: [],
    columns: null,
    dateOrder: null,
    provenOrder: null,
    outflow: null,
  };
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
  let layout: Layout | null = null;
  try {
    const text = textOf(bytes);
    layout = blankLayout(formatOf(text));
    const statement = READERS[layout.format](text, options, layout);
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
    if ('refusal' in reason) {
      return {
        outcome: 'refused',
        ...reason,
        layout: layout && signed(layout),
      };
    }
    if (!layout) throw error;
    return { outcome: 'question', ...reason, layout: signed(layout) };
  }
}
