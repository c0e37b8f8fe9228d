import {
  choicesOf,
  type Ledger,
  type LedgerRow,
  type MerchantRule,
  type SourceAccount,
  type SourceRow,
} from '@finance-habit/core/intake';
import {
  ACCOUNT_TYPES,
  CATEGORIES,
  categoryOf,
  NOTE_MAX_LENGTH,
  type Account,
} from '@finance-habit/core/ledger';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import { money, toDecimal } from '@finance-habit/core/money';
import Papa from 'papaparse';
import { tidy } from './values/text';

/** The export's columns. Files with these headings exist on members' disks, so the list only grows at its end. */
const HEADINGS = [
  'Date',
  'Description',
  'Money out',
  'Money in',
  'Currency',
  'Account',
  'Account ending',
  'Account type',
  'Merchant',
  'Category',
  'Status',
  'Transfer',
  'Excluded',
  'Your category',
  'You marked as transfer',
  'Balance',
  'Balance date',
  'Category found',
  'You set aside as',
  'Your note',
  'Your name for the merchant',
  'Your rule for money out',
  'Your rule for money in',
] as const;

/** Release 0.1.0 wrote the columns before this one. */
const FIRST_NEW_COLUMN = HEADINGS.indexOf('Category found');
const ASIDES = ['excluded', 'oneOff', 'counted'] as const;

type Cells = Record<(typeof HEADINGS)[number], string>;

// A spreadsheet runs a cell that starts with = + - or @, and turns "0042" or "3/4" into a number.
const NEEDS_GUARD = /^(\s*['=+\-@＝＋－＠]|[\t\r]|[\d\s.,:/%$()-]+(e\d+)?$)/i;
// Where the list separator is the semicolon, a spreadsheet starts a new cell there, even within quotes.
const AFTER_SEMICOLON = /;(?=[\s"]*['=+\-@])/g;

function guarded(text: string): string {
  const inner = text.replace(AFTER_SEMICOLON, ";'");
  return NEEDS_GUARD.test(text) ? `'${inner}` : inner;
}

function unguarded(cell: string): string {
  return cell.replace(/(^|;)'/g, '$1');
}

/** A payee and a memo, joined. */
const LONGEST_DESCRIPTION = 1100;

const yesOrNo = (isSo: boolean): string => (isSo ? 'yes' : 'no');

/** Two accounts may share a name, which would make them one when the file is read again. */
function distinctlyNamed(accounts: readonly Account[]): Account[] {
  const counts = new Map<string, number>();
  return accounts.map((account) => {
    const count = (counts.get(account.name) ?? 0) + 1;
    counts.set(account.name, count);
    return count === 1
      ? account
      : { ...account, name: `${account.name} (${count})` };
  });
}

/** The account's balance goes on its last row only, so that it isn't taken for a running one. */
function cellsOf(
  row: LedgerRow,
  account: Account,
  rule: MerchantRule | undefined,
  isLast: boolean,
): string[] {
  const size = toDecimal(money(Math.abs(row.amount)), row.currency);
  const balance = isLast ? account.currentBalance : null;
  const cells: Cells = {
    Date: row.date,
    Description: guarded(row.description),
    'Money out': row.amount >= 0 ? size : '',
    'Money in': row.amount < 0 ? size : '',
    Currency: row.currency,
    Account: guarded(account.name),
    'Account ending': guarded(account.mask),
    'Account type': account.type,
    Merchant: guarded(row.merchantName ?? ''),
    Category: categoryOf(row),
    Status: row.pending ? 'pending' : 'posted',
    Transfer: yesOrNo(row.isTransfer),
    Excluded: yesOrNo(row.excluded),
    'Your category': row.userCategory ?? '',
    'You marked as transfer':
      row.userTransfer === null ? '' : yesOrNo(row.userTransfer),
    Balance: balance === null ? '' : toDecimal(balance, row.currency),
    'Balance date': balance === null ? '' : (account.balanceDate ?? ''),
    'Category found': row.found,
    'You set aside as': row.userAside ?? '',
    'Your note': guarded(row.note ?? ''),
    'Your name for the merchant': guarded(rule?.name ?? ''),
    'Your rule for money out': rule?.out ?? '',
    'Your rule for money in': rule?.in ?? '',
  };
  return HEADINGS.map((heading) => cells[heading]);
}

/** Every transaction, oldest first. The byte-order mark makes spreadsheets read it as UTF-8. */
export function writeOwnFile(ledger: Ledger): string {
  const accounts = new Map(
    distinctlyNamed(ledger.accounts).map((account) => [account.id, account]),
  );
  const lastRows = new Map(ledger.rows.map((row) => [row.accountId, row]));
  const lines = ledger.rows.map((row) => {
    const account = accounts.get(row.accountId) as Account;
    const rule = ledger.merchantRules.get(row.merchantKey);
    return cellsOf(row, account, rule, lastRows.get(account.id) === row);
  });
  return `\uFEFF${Papa.unparse([[...HEADINGS], ...lines])}\r\n`;
}

export function isOwnHeader(header: readonly string[]): boolean {
  return HEADINGS.slice(0, FIRST_NEW_COLUMN).every(
    (heading, at) => header[at]?.toLowerCase() === heading.toLowerCase(),
  );
}

export function ownCell(
  cells: readonly string[],
  heading: keyof Cells,
): string {
  return cells[HEADINGS.indexOf(heading)] ?? '';
}

/** Dates and amounts are read as any bank's are, so that a spreadsheet may save the file again. */
export function ownRow(
  cells: readonly string[],
  { date, amount, pending }: SourceRow,
): SourceRow {
  const text = (heading: keyof Cells, longest: number): string | undefined =>
    unguarded(ownCell(cells, heading)).slice(0, longest) || undefined;
  const oneOf = <Value>(
    values: readonly Value[],
    heading: keyof Cells,
  ): Value | undefined =>
    values.find((value) => value === ownCell(cells, heading));
  const found = oneOf(CATEGORIES, 'Category found');
  const marked = ownCell(cells, 'You marked as transfer');
  const wasExcluded = !found && ownCell(cells, 'Excluded') === 'yes';
  const choices = choicesOf({
    userCategory: oneOf(CATEGORIES, 'Your category') ?? null,
    userTransfer: marked ? marked === 'yes' : null,
    userAside: wasExcluded ? 'excluded' : oneOf(ASIDES, 'You set aside as'),
    note: found && text('Your note', NOTE_MAX_LENGTH),
  });
  const rule = {
    name: found && text('Your name for the merchant', NAME_MAX_LENGTH),
    out: oneOf(CATEGORIES, 'Your rule for money out'),
    in: oneOf(CATEGORIES, 'Your rule for money in'),
  };
  return {
    date,
    amount,
    pending,
    description: tidy(
      unguarded(ownCell(cells, 'Description')),
      LONGEST_DESCRIPTION,
    ),
    bankCategory: found ?? ownCell(cells, 'Category'),
    ...(choices && { choices }),
    ...(Object.values(rule).some(Boolean) && { rule }),
  };
}

export function ownAccount(
  cells: readonly string[],
): Pick<SourceAccount, 'key' | 'name' | 'mask' | 'type'> {
  const name = tidy(unguarded(ownCell(cells, 'Account')));
  const mask = tidy(unguarded(ownCell(cells, 'Account ending')));
  return {
    key: `${name} ${mask}`.trim(),
    name,
    mask,
    type:
      ACCOUNT_TYPES.find((type) => type === ownCell(cells, 'Account type')) ??
      null,
  };
}
