import { daysBetween } from '../calendar';
import type { LedgerRow } from '../intake/ledger';
import { nameOf } from '../ledger';
import { wordsOf } from '../merchants/words';
import { total } from '../money';
import { areChosenSums, isMonthly, isRound, monthsOf } from './behaviour';
import { isUnnamed } from './unclear';

/** What a payee's behaviour suggests. It orders the answers, and never changes a figure. */
export type Guess =
  | 'own'
  | 'investing'
  /** Odd sums in, for a member who invests. Platforms often pay out under another name. */
  | 'payout'
  | 'oneOff'
  /** A huge receipt, most of which left again within days. */
  | 'passing'
  | 'housing'
  | 'bill'
  | 'pay'
  | 'sideIncome'
  | 'person'
  | 'receipt'
  | 'purchase';

export interface Setting {
  /** All of the member's recent rows, oldest first. */
  rows: readonly LedgerRow[];
  typicalMonth: number;
  ownName: string;
  invests: boolean;
}

/** Shares of a typical month. */
const HOUSING_SHARE = 0.15;
const LARGE_SUM_SHARE = 0.03;
const ONE_OFF_SHARE = 0.5;
const HUGE_SHARE = 3;
/** In so many months of a year, odd sums are expenses or a second income. */
const SIDE_INCOME_MONTHS = 6;
const LEAVES_WITHIN_DAYS = 10;

/** `asked` are the unclear rows of one payee, largest first. */
export function guessAbout(
  asked: readonly LedgerRow[],
  setting: Setting,
): Guess {
  const { typicalMonth } = setting;
  const largest = asked[0] as LedgerRow;
  const share = Math.abs(largest.amount) / typicalMonth;
  const paid = asked.filter((row) => row.amount > 0);
  const received = asked.filter((row) => row.amount < 0);
  const isPerson = largest.found === 'people';
  if (isOwnName(nameOf(largest), setting.ownName)) return 'own';
  if (largest.amount > 0 && isMonthly(paid) && received.length === 0) {
    if (
      isRound(largest.amount) &&
      share < HOUSING_SHARE &&
      share >= LARGE_SUM_SHARE
    ) {
      return isPerson ? 'own' : 'investing';
    }
    return share >= HOUSING_SHARE ? 'housing' : 'bill';
  }
  if (share < LARGE_SUM_SHARE) {
    return isPerson ? 'person' : largest.amount > 0 ? 'purchase' : 'receipt';
  }
  if (paid.length > 0 && received.length > 0) {
    if (isPerson || areChosenSums(asked)) return 'own';
  }
  if (!isPerson && areChosenSums(paid)) return 'investing';
  if (largest.amount < 0) {
    if (share >= HUGE_SHARE && leavesAgain(largest, setting)) return 'passing';
    if (isPerson && areChosenSums(received)) return 'own';
    // A round sum each month may be the member's own standing order.
    if (isMonthly(received)) return isRound(largest.amount) ? 'receipt' : 'pay';
    if (monthsOf(received) >= SIDE_INCOME_MONTHS) return 'sideIncome';
    if (share >= HUGE_SHARE) return 'oneOff';
    return setting.invests && !isPerson ? 'payout' : 'receipt';
  }
  if (share >= ONE_OFF_SHARE || !isUnnamed(largest)) return 'oneOff';
  if (isPerson) return 'person';
  // A cheque has only a number.
  const isNamed = /\D/.test(nameOf(largest));
  return isNamed && paid.every((row) => isRound(row.amount))
    ? 'investing'
    : 'purchase';
}

/** "A Holder", "Holder A" and "Mr Alex Holder" are all Alex Holder. */
function isOwnName(payee: string, ownName: string): boolean {
  const [given, ...others] = wordsOf(ownName);
  const family = others[others.length - 1];
  const words = wordsOf(payee);
  if (!given || !family) return false;
  return (
    words.includes(family) &&
    words.some((word) => word === given || word === given[0])
  );
}

function leavesAgain(receipt: LedgerRow, { rows }: Setting): boolean {
  const soon = rows.filter(
    (row) =>
      row.amount > 0 &&
      row.date >= receipt.date &&
      daysBetween(receipt.date, row.date) <= LEAVES_WITHIN_DAYS,
  );
  return total(soon) * 2 >= -receipt.amount;
}
