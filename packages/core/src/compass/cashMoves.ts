import {
  addDays,
  covers,
  laterDay,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import {
  groupBy,
  isCounted,
  isIncome,
  isSpending,
  within,
  type History,
  type Transaction,
} from '../ledger';
import {
  median,
  medianAmount,
  money,
  roundMoney,
  total,
  type Money,
} from '../money';
import {
  billsOf,
  isKnownIn,
  rhythmOf,
  scheduleOf,
  SLACK_DAYS,
  stillDue,
  type BillChoices,
  type ComingPay,
} from '../recurring';

const BLOCK_DAYS = 28;
const BLOCKS = 6;

interface Move {
  date: Day;
  /** Positive is money out. */
  amount: Money;
}

export interface CashMoves {
  /** Bills, standing transfers and regular income. */
  dated: Move[];
  /** What a usual day takes from the account besides those. */
  everyday: number;
  /** What a usual day puts on other accounts. */
  elsewhere: number;
}

/** What should move the balance of the account that `pay` goes into, after `from` and through `to`. */
export function cashMovesOf(
  history: History,
  choices: BillChoices,
  pay: ComingPay,
  days: DayRange,
): CashMoves {
  const { from: known, to } = days;
  const isOwn = (row: Transaction): boolean => row.accountId === pay.accountId;
  const recent = within(
    history.transactions,
    trailingDays(known, BLOCKS * BLOCK_DAYS),
  );
  const bills = billsOf(history, choices).filter((bill) =>
    isKnownIn(bill, { from: known, to: known }),
  );
  const others = recent.filter(
    (row) =>
      isOwn(row) &&
      row.merchantKey !== '' &&
      (row.isTransfer || (isIncome(row) && row.merchantKey !== pay.payerKey)),
  );
  const standing = [
    ...groupBy(
      others,
      (row) => `${row.merchantKey} ${row.amount > 0}`,
    ).values(),
  ].filter(rhythmOf);
  const dated = new Set([
    ...bills.flatMap(({ charges }) => charges),
    ...standing.flat(),
  ]);
  const loose = recent.filter((row) => !dated.has(row) && isUsual(row, pay));
  const coverage =
    history.accounts.find(({ id }) => id === pay.accountId)?.coverage ?? [];
  const blocks = Array.from({ length: BLOCKS }, (_, index) =>
    trailingDays(addDays(known, -index * BLOCK_DAYS), BLOCK_DAYS),
  ).filter((block) => covers(coverage, block));
  const usualDayOf = (rows: readonly Transaction[]): number =>
    blocks[0]
      ? median(blocks.map((block) => total(within(rows, block)))) / BLOCK_DAYS
      : 0;
  return {
    dated: [
      ...stillDue(bills, known, to).filter(({ last }) => isOwn(last)),
      ...standing.flatMap((rows) => movesAfter(rows, days)),
      ...pay.unseen.map((date) => ({ date, amount: money(-pay.amount) })),
    ].map(({ date, amount }) => ({
      date: laterDay(date, addDays(known, 1)),
      amount,
    })),
    everyday: Math.max(0, usualDayOf(loose.filter(isOwn))),
    elsewhere: usualDayOf(
      loose.filter((row) => !isOwn(row) && isSpending(row)),
    ),
  };
}

/** Refunds and odd income count too, or every projection would run low. Paying off a card is as sure as spending. */
function isUsual(row: Transaction, { payerKey }: ComingPay): boolean {
  if (row.isTransfer) return row.amount > 0 && row.trait === 'cardPayment';
  return isCounted(row) && (row.amount > 0 || row.merchantKey !== payerKey);
}

/** None once one is overdue: a transfer that was skipped may have been stopped. */
function movesAfter(
  rows: readonly Transaction[],
  { from, to }: DayRange,
): Move[] {
  const cadence = rhythmOf(rows);
  const schedule = cadence && scheduleOf(rows, cadence);
  if (!schedule || schedule(1) < addDays(from, -SLACK_DAYS)) return [];
  const amount = roundMoney(medianAmount(rows.slice(-3)));
  const moves: Move[] = [];
  for (let nth = 1; schedule(nth) <= to; nth++) {
    moves.push({ date: schedule(nth), amount });
  }
  return moves;
}
