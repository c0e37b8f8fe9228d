import type { Day } from '@finance-habit/core/calendar';
import type { SourceAccount } from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';
import type { Money } from '@finance-habit/core/money';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The sign that a file gives to money out. */
export type Outflow = 'negative' | 'positive';

export type DecimalMark = '.' | ',';

/** Indexes into `Layout.headers`. Money is in `amount`, or else in `moneyOut` and `moneyIn`. */
export interface ColumnChoice {
  date: number | null;
  description: number | null;
  amount: number | null;
  moneyOut: number | null;
  moneyIn: number | null;
}

/** What a member answered or corrected. It is plain data, to be remembered by `Layout.signature`. */
export interface Answers {
  /** Ignored when only the other order gives real dates. */
  dateOrder?: DateOrder;
  /** For amounts that the file does not itself mark as money in or out. */
  outflow?: Outflow;
  decimalMark?: DecimalMark;
  columns?: Partial<ColumnChoice>;
  /** Turns every row round, whatever the format says. */
  swapped?: boolean;
  /** The code page of text that is not Unicode. */
  encoding?: string;
}

export interface ReadOptions extends Answers {
  /** For a file that names none. */
  currency: string;
  accountType?: AccountType | null;
  /** When given, a date order that would put rows in the future is ruled out. */
  today?: Day;
  /** The member's accounts, as earlier files named them. */
  knownAccountKeys?: readonly string[];
  /** Opens a locked PDF. Unlike an answer, it is never stored. */
  password?: string;
  /** The member has seen that this PDF's rows can't be confirmed, and wants them all the same. */
  trustsRows?: boolean;
}

export type Format =
  'csv' | 'ofx' | 'qif' | 'camt' | 'mt940' | 'workbook' | 'pdf';

/** How a file is laid out, and what was decided about it so far. */
export interface Layout {
  format: Format;
  /** Equal for files that one bank exports in one way. It holds none of the member's data. */
  signature: string;
  /** One for each column of a table, empty where the file names none. */
  headers: string[];
  /** The first few transactions of a table, cell by cell. */
  sampleRows: string[][];
  /** Null for the formats that have no columns to choose. */
  columns: ColumnChoice | null;
  /** Null when the dates can be read in only one way. */
  dateOrder: DateOrder | null;
  /** The order that the dates prove, by holding a day past the 12th. */
  provenOrder: DateOrder | null;
  /** Null when the file marks every row as money in or out. */
  outflow: Outflow | null;
  /** The code page that the text was read in. Null when there is none to choose. */
  encoding: string | null;
}

export function blankLayout(format: Format): Layout {
  return {
    format,
    signature: '',
    headers: [],
    sampleRows: [],
    columns: null,
    dateOrder: null,
    provenOrder: null,
    outflow: null,
    encoding: null,
  };
}

/** A transaction as the file spells it. */
export interface ShownRow {
  date: string;
  description: string;
  amount: string;
}

/** Each is about the first of its `rows`. */
export type Question =
  | { about: 'dateOrder'; rows: ShownRow[]; dmy: Day; mdy: Day }
  | { about: 'outflow'; rows: ShownRow[]; ifSpent: Outflow }
  | { about: 'decimalMark'; rows: ShownRow[] }
  | {
      about: 'amountColumn';
      candidates: { index: number; header: string; example: string }[];
    };

export type Limit =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyPages'
  | 'unpacksTooLarge'
  | 'tooSlow'
  | 'lineTooLong'
  | 'tooDeep';

/** Why a PDF's rows can't be confirmed. `gap` is how far they are from what it states. */
export type Doubt =
  | { cause: 'doesNotAddUp'; gap: Money; currency: string }
  | { cause: 'unclearRows' };

/** `row` counts from 1: a table's rows as a spreadsheet numbers them, or another format's transactions. */
export type Refusal =
  | {
      cause:
        | 'image'
        | 'scan'
        | 'archive'
        | 'webPage'
        | 'needsPassword'
        | 'wrongPassword'
        | 'lockedWorkbook'
        | 'damaged'
        | 'empty'
        | 'notStatement'
        | 'noTransactions'
        | 'cutShort'
        | 'tooMuchMoney';
    }
  | { cause: Limit }
  | Doubt
  | {
      cause: 'badDate' | 'noYear' | 'badAmount' | 'tooPrecise';
      row: number;
      value: string;
    };

/** Something that the member should know about a file that was read. `row` is the first of `count`. */
export interface Caution {
  about:
    | 'balanceGap'
    | 'cutAmount'
    | 'notCompleted'
    | 'neutral'
    | 'undated'
    | 'noAmount'
    | 'otherTable'
    | 'unlisted'
    | 'notCash';
  row: number;
  count: number;
}

/** What in a PDF bears out its rows. It is a doubt only under `ReadOptions.trustsRows`. */
export type Proof =
  'closingBalance' | 'runningBalance' | 'totals' | 'nothing' | Doubt;

export interface Statement {
  accounts: SourceAccount[];
  /** False when `ReadOptions.currency` had to be used. */
  namesCurrency: boolean;
  cautions: Caution[];
  proof?: Proof;
}

/** True for a PDF whose own figures don't bear out its rows, or that has none. */
export function isUnproved({ proof }: Statement): boolean {
  return proof === 'nothing' || typeof proof === 'object';
}

export type Reading =
  | ({ outcome: 'read'; layout: Layout } & Statement)
  | { outcome: 'question'; layout: Layout; question: Question }
  | { outcome: 'refused'; layout: Layout; refusal: Refusal };
