import type { Day } from '@finance-habit/core/calendar';
import type { SourceAccount } from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';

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
}

export interface ReadOptions extends Answers {
  /** For a file that names none. */
  currency: string;
  accountType?: AccountType | null;
  /** When given, a date order that would put rows in the future is ruled out. */
  today?: Day;
}

export type Format = 'csv' | 'ofx' | 'qif' | 'camt';

/** How a file is laid out, and what was decided about it so far. */
export interface Layout {
  format: Format;
  /** Equal for files that one bank exports in one way. It holds none of the member's data. */
  signature: string;
  /** One for each column of a CSV file, empty where the file names none. */
  headers: string[];
  /** The first few transactions of a CSV file, cell by cell. */
  sampleRows: string[][];
  /** Null for the formats that have no columns to choose. */
  columns: ColumnChoice | null;
  /** Null when the dates can be read in only one way. */
  dateOrder: DateOrder | null;
  /** The order that the dates prove, by holding a day past the 12th. */
  provenOrder: DateOrder | null;
  /** Null when the file marks every row as money in or out. */
  outflow: Outflow | null;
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

export type OtherKind = 'pdf' | 'image' | 'workbook' | 'archive' | 'webPage';

/** `row` counts from 1: a CSV file's rows as a spreadsheet numbers them, or another format's transactions. */
export type Refusal =
  | { cause: OtherKind }
  | {
      cause:
        | 'empty'
        | 'notStatement'
        | 'noTransactions'
        | 'cutShort'
        | 'tooMuchMoney';
    }
  | { cause: 'tooLarge' | 'tooManyRows' }
  | {
      cause: 'badDate' | 'noYear' | 'badAmount' | 'tooPrecise';
      row: number;
      value: string;
    };

/** Something that the member should know about a file that was read. `row` is the first of `count`. */
export interface Caution {
  about: 'balanceGap' | 'notCompleted' | 'undated' | 'noAmount' | 'otherTable';
  row: number;
  count: number;
}

export interface Statement {
  accounts: SourceAccount[];
  /** False when `ReadOptions.currency` had to be used. */
  namesCurrency: boolean;
  cautions: Caution[];
}

export type Reading =
  | ({ outcome: 'read'; layout: Layout } & Statement)
  | { outcome: 'question'; layout: Layout; question: Question }
  | { outcome: 'refused'; layout: Layout | null; refusal: Refusal };
