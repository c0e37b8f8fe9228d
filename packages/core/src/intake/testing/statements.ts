import type { Day, DayRange } from '../../calendar';
import type { Account } from '../../ledger';
import { anAccount, dollars } from '../../testing';
import { choicesOf } from '../choices';
import { deriveLedger } from '../derive';
import type { AccountSettings, BankRow, Delivery, Facts } from '../facts';
import type { Ledger } from '../ledger';
import { statementPeriod } from '../period';
import type { SourceAccount, SourceRow } from '../source';
import { takeIn, type Intake } from '../takeIn';

/** A date, a text and dollars out. */
export type Line = [Day, string, number, Partial<SourceRow>?];

const LONG_AFTER: Day = '2030-01-01';
let idsMade = 0;

// An edit keeps a ledger's list of accounts, so that list leads to the deliveries behind it.
const deliveriesBehind = new WeakMap<object, readonly Delivery[]>();
const bankRows = new WeakMap<Delivery, readonly BankRow[]>();

export function factsOf({ accounts, rows, merchantRules }: Ledger): Facts {
  return {
    accounts,
    deliveries: deliveriesBehind.get(accounts) ?? [],
    rowsOf: (delivery) => bankRows.get(delivery) ?? [],
    choices: new Map(
      rows.flatMap((row) => {
        const choices = choicesOf(row);
        return choices ? [[row.id, choices]] : [];
      }),
    ),
    merchantRules,
    firstKeys: new Map(),
  };
}

/** The ledger derived from nothing, without the deliveries that `isGone` and with `settings` on every account. */
export function derived(
  ledger: Ledger,
  isGone: (delivery: Delivery) => boolean = () => false,
  settings: Partial<AccountSettings> = {},
): Ledger {
  const facts = factsOf(ledger);
  const deliveries = facts.deliveries.filter((one) => !isGone(one));
  const accounts = facts.accounts.map((one) => ({ ...one, ...settings }));
  const next = deriveLedger({ ...facts, accounts, deliveries });
  deliveriesBehind.set(next.accounts, deliveries);
  return next;
}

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

type Options = Partial<
  Pick<Delivery, 'uploadId' | 'accountId' | 'layout' | 'balance'>
> & { period?: DayRange };

export function upload(
  ledger: Ledger,
  lines: readonly Line[],
  { period, ...more }: Options = {},
): Intake {
  const source = aSource(lines);
  const facts = factsOf(ledger);
  const accountId = more.accountId ?? 'checking';
  const delivery: Delivery = {
    id: `${++idsMade}-`,
    uploadId: `upload-${idsMade}`,
    accountId,
    layout: '',
    mask: ledger.accounts.find(({ id }) => id === accountId)?.mask ?? '',
    currency: source.currency,
    balance: null,
    covered: [period ?? (statementPeriod([source], LONG_AFTER) as DayRange)],
    ...more,
  };
  const intake = takeIn(ledger, facts, [{ delivery, rows: source.rows }]);
  bankRows.set(delivery, intake.delivered[0]?.rows ?? []);
  deliveriesBehind.set(intake.ledger.accounts, [...facts.deliveries, delivery]);
  return intake;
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
