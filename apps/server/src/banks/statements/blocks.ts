import { joinRanges } from '@finance-habit/core/calendar';
import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import { byDate, groupBy } from '@finance-habit/core/ledger';

/** Banks issue no daily statement for a day without rows. */
const DAYS_BETWEEN_STATEMENTS = 7;

/** Keeps the order within a day, turning round a list that runs newest first. */
export function oldestFirst<Row extends { date: string }>(
  rows: readonly Row[],
): Row[] {
  // A list in sections may end earlier than it starts and still run forwards.
  let backwards = 0;
  rows.forEach(({ date }, at) => {
    const above = rows[at - 1]?.date ?? date;
    if (date !== above) backwards += date < above ? 1 : -1;
  });
  const isNewestFirst = backwards > 0;
  return (isNewestFirst ? rows.toReversed() : [...rows]).sort(byDate);
}

function identityOf({ bankId, date, amount, description }: SourceRow): string {
  return `${bankId} ${date} ${amount} ${description}`;
}

/** Statements that overlap repeat a row with its id. Rows that merely look alike all stay. */
function rowsOf(blocks: readonly SourceAccount[]): SourceRow[] {
  const seen = new Set<string>();
  return blocks.flatMap(({ rows }, index) => {
    const fresh =
      index === 0
        ? rows
        : rows.filter((row) => !row.bankId || !seen.has(identityOf(row)));
    if (index < blocks.length - 1)
      rows.forEach((row) => seen.add(identityOf(row)));
    return oldestFirst(fresh);
  });
}

function joined(
  first: SourceAccount,
  blocks: readonly SourceAccount[],
): SourceAccount {
  // Statements with one missing between them state no single period.
  const [period = null, later] = joinRanges(
    blocks.flatMap((block) => block.period ?? []),
    DAYS_BETWEEN_STATEMENTS,
  );
  const withdrawn = new Set(
    blocks.flatMap((block) => block.withdrawnIds ?? []),
  );
  const account = {
    ...first,
    rows: oldestFirst(rowsOf(blocks)).filter(
      ({ bankId }) => !bankId || !withdrawn.has(bankId),
    ),
    withdrawnIds: withdrawn.size > 0 ? [...withdrawn] : undefined,
    period: later ? null : period,
  };
  for (const { balance } of blocks) {
    if (balance && balance.date >= (account.balance?.date ?? ''))
      account.balance = balance;
  }
  return account;
}

/** In order of first appearance. No group is empty. */
export function groupsOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): [Item, ...Item[]][] {
  return [...groupBy(items, keyOf).values()] as [Item, ...Item[]][];
}

/** A file may hold several statements for one account, such as one for each month. */
export function joinBlocks(blocks: readonly SourceAccount[]): SourceAccount[] {
  return groupsOf(
    blocks,
    ({ key, type, currency }) => `${key} ${type} ${currency}`,
  ).map((group) => joined(group[0], group));
}
