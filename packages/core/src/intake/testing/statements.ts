import type { Day } from '../../calendar';
import type { Account } from '../../ledger';
import { anAccount, dollars } from '../../testing';
import type { Ledger } from '../ledger';
import { statementPeriod } from '../period';
import type { SourceAccount, SourceRow } from '../source';
import { takeIn, type Intake, type Upload } from '../takeIn';

/** A date, a text and dollars out. */
export type Line = [Day, string, number, Partial<SourceRow>?];

const LONG_AFTER: Day = '2030-01-01';
let idsMade = 0;

/** Holds the empty accounts "checking", "savings" and "card". */
export function aLedger(card: Partial<Account> = {}): Ledger {
  const empty = (more: Partial<Account>): Account =>
    anAccount('', '', { coverage: [], ...more });
  return {
    accounts: [
      empty({}),
      empty({ id: 'savings', type: 'savings' }),
      empty({ id: 'card', type: 'credit', name: 'Card', mask: '', ...card }),
    ],
    rows: [],
    merchantRules: new Map(),
  };
}

export function aSource(
  lines: readonly Line[],
  more: Partial<SourceAccount> = {},
): SourceAccount {
  const rows = lines.map(([date, description, amount, rest]) => ({
    date,
    description,
    amount: dollars(amount),
    ...rest,
  }));
  const unnamed = { key: null, name: null, type: null, currency: 'USD' };
  return { ...unnamed, rows, period: null, balance: null, ...more };
}

type Options = Partial<Pick<Upload, 'uploadId' | 'period'>> &
  Partial<Pick<SourceAccount, 'balance'>> & { accountId?: string };

export function upload(
  ledger: Ledger,
  lines: readonly Line[],
  { accountId = 'checking', balance = null, ...rest }: Options = {},
): Intake {
  const source = aSource(lines, { balance });
  return takeIn(ledger, {
    uploadId: `upload-${++idsMade}`,
    period: statementPeriod([source], LONG_AFTER) as Upload['period'],
    deliveries: [{ accountId, source }],
    newId: () => `row-${++idsMade}`,
    ...rest,
  });
}

/** Uploads files to the checking account, in order. */
export function uploadAll(...files: (readonly Line[])[]): Ledger {
  return files.reduce((held, file) => upload(held, file).ledger, aLedger());
}

/** The ledger's rows in a form that compares whatever their ids and order. */
export function linesOf({ rows }: Ledger): string[] {
  return rows
    .map((row) => `${row.date} ${row.amount}${row.pending ? ' pending' : ''}`)
    .sort();
}
