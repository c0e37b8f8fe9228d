import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import { money } from '@finance-habit/core/money';
import { ownAccount, ownCell, ownRow } from '../ownFile';
import type { Caution } from '../reading';
import { caution } from '../stop';
import { readDateOrNumber } from '../values/date';
import type { PartOrder } from '../values/dateOrder';
import { tidy } from '../values/text';
import { accountTypeOf } from '../words/rows';
import { readBalance, type NumberStyle } from './amounts';
import { periodsIn, type Asides, type StatedBalance } from './asides';
import { balanceSign, followBalance, ROWS_TO_FOLLOW } from './balances';
import type { Plan } from './columns';
import { accountKeyOf } from './columnTraits';
import type { Dated } from './direction';
import { cellOf } from './entries';
import { isBlank } from './profile';

/** A file without a status column may say so in the text. */
const SAYS_PENDING = /^[[(]?pending\b|[[(]pending[\])]$/i;

/** What was decided for the whole file. */
export interface Findings {
  plan: Plan;
  asides: Asides;
  style: NumberStyle;
  order: PartOrder;
  isCard: boolean;
  /** The file is our own export. */
  isOwn: boolean;
  cautions: Caution[];
}

type Balance = SourceAccount['balance'];

/** Two rows give one step, which can fit a falling balance by chance. */
const ROWS_TO_TRUST_BALANCE = 3;

function memoOf(
  { entry }: Dated,
  description: string,
  plan: Plan,
): string | undefined {
  for (const column of plan.texts) {
    const cell = cellOf(entry, column);
    const isMemo =
      column.role === 'description' ||
      column.role === 'memo' ||
      (!column.heading && column !== plan.flag && cell.includes(' '));
    if (
      isMemo &&
      cell !== description &&
      !isBlank(cell) &&
      tidy(cell) !== description
    )
      return tidy(cell);
  }
  return undefined;
}

export function rowOf(
  dated: Dated,
  outflow: number,
  { plan, isOwn }: Findings,
): SourceRow {
  const { entry, date, bankType, bankCategory } = dated;
  const payer = cellOf(entry, plan.payer);
  // A payment app lists a request that the member paid as going from the other party to them.
  const namesPayer =
    outflow < 0 || cellOf(entry, plan.texts[0]) === plan.ownName;
  const description =
    namesPayer && !isBlank(payer) && payer !== plan.ownName
      ? tidy(payer)
      : dated.description;
  // Without a balance to show otherwise, money in arrives with its fee already taken.
  const fee = plan.balance || outflow > 0 ? dated.fee : null;
  const row: SourceRow = {
    date,
    amount: money(outflow + Math.abs(fee ?? 0)),
    description: entry.more
      ? tidy(`${description} ${entry.more}`)
      : description,
    memo: memoOf(dated, description, plan),
    pending: entry.pending || SAYS_PENDING.test(description) || undefined,
    bankId: tidy(cellOf(entry, plan.id)) || undefined,
    bankCategory,
    bankType,
  };
  return isOwn ? ownRow(entry.cells, row) : row;
}

/** The running balance's last word, with a caution for each place where rows seem to be missing. */
function runningBalance(
  group: readonly Dated[],
  rows: readonly SourceRow[],
  isCard: boolean,
  cautions: Caution[],
): Balance {
  const posted = group
    .map(({ entry, balance, date }, at) => ({
      row: entry.row,
      change: -(rows[at]?.amount ?? 0),
      balance,
      date,
    }))
    .filter(({ balance }, at) => balance !== null || !rows[at]?.pending);
  // A card's balance may be money held or money owed, and only its movement tells which.
  const shown =
    isCard || posted.length >= ROWS_TO_TRUST_BALANCE
      ? balanceSign(posted.slice(0, ROWS_TO_FOLLOW))
      : null;
  const sign = shown ?? (isCard ? null : 1);
  if (!sign) return null;
  const { gaps, closing } = followBalance(posted, sign);
  // Some files repeat today's balance on every row.
  const isRunning = posted.some(
    ({ balance }) => balance !== posted[0]?.balance,
  );
  for (const row of isRunning ? gaps : []) caution(cautions, 'balanceGap', row);
  const date = posted.at(-1)?.date;
  const held = rows.reduce(
    (sum, { pending, amount }, at) =>
      pending && group[at]?.balance !== null ? sum + amount : sum,
    0,
  );
  return closing !== null && date
    ? { amount: money(sign * closing + held), date }
    : null;
}

function statedBalance(
  stated: StatedBalance | null,
  { currency }: Dated,
  { style, order }: Findings,
): Balance {
  const amount =
    stated && readBalance(stated.cell, currency, style.decimalMark);
  const date = stated?.date?.[order];
  return amount !== null && date ? { amount, date } : null;
}

/** `group` is one account's rows, oldest first. `isAlone` when the file has no other account. */
export function accountOf(
  group: readonly Dated[],
  rows: SourceRow[],
  isAlone: boolean,
  findings: Findings,
): SourceAccount {
  const { plan, asides, order, isCard, cautions } = findings;
  const [first, last] = [group[0], group.at(-1)] as [Dated, Dated];
  const common = {
    currency: first.currency,
    rows,
    period:
      periodsIn(asides.dates, order).find(
        ({ from, to }) => from <= first.date && last.date <= to,
      ) ?? null,
  };
  if (findings.isOwn) {
    const cells =
      group.findLast(({ entry }) => ownCell(entry.cells, 'Balance'))?.entry
        .cells ?? [];
    const stated = {
      cell: ownCell(cells, 'Balance'),
      date: readDateOrNumber(ownCell(cells, 'Balance date')) ?? undefined,
    };
    return {
      ...common,
      ...ownAccount(first.entry.cells),
      balance: statedBalance(stated, first, findings),
    };
  }
  const named = accountKeyOf(cellOf(first.entry, plan.account));
  const name = /\p{L}{3}/u.test(named) && !/\d{6}/.test(named) ? named : null;
  const type = name ? accountTypeOf(name) : null;
  const running =
    plan.balance &&
    runningBalance(group, rows, isCard || type === 'credit', cautions);
  const stated =
    isAlone && !isCard ? statedBalance(asides.closing, first, findings) : null;
  return {
    ...common,
    key: named || asides.accountKey,
    name,
    type,
    balance: running ?? (stated && stated.date >= last.date ? stated : null),
  };
}
