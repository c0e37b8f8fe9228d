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
  | 'large'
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

/** One payee's unclear rows. */
interface Behaviour {
  largest: LedgerRow;
  /** The largest, as a share of a typical month. */
  share: number;
  paid: LedgerRow[];
  received: LedgerRow[];
  isPerson: boolean;
}

/** `asked` are largest first. */
export function guessAbout(
  asked: readonly LedgerRow[],
  setting: Setting,
): Guess {
  const largest = asked[0] as LedgerRow;
  if (isOwnName(nameOf(largest), setting.ownName)) return 'own';
  const behaviour = {
    largest,
    share: Math.abs(largest.amount) / setting.typicalMonth,
    paid: asked.filter((row) => row.amount > 0),
    received: asked.filter((row) => row.amount < 0),
    isPerson: largest.found === 'people',
  };
  const { share, paid, received, isPerson } = behaviour;
  if (share >= LARGE_SUM_SHARE) {
    const goesBothWays = paid.length > 0 && received.length > 0;
    if (goesBothWays && (isPerson || areChosenSums(received))) return 'own';
    if (!isPerson && areChosenSums(paid)) return 'investing';
  }
  return largest.amount > 0
    ? guessPayment(behaviour)
    : guessReceipt(behaviour, setting);
}

function guessPayment({ largest, share, paid, isPerson }: Behaviour): Guess {
  const isChosen =
    share >= LARGE_SUM_SHARE && paid.every((row) => isRound(row.amount));
  if (isMonthly(paid)) {
    if (share >= HOUSING_SHARE) return 'housing';
    if (!isChosen) return 'bill';
    return isPerson ? 'own' : 'investing';
  }
  if (share >= ONE_OFF_SHARE || !isUnnamed(largest)) return 'oneOff';
  if (isPerson) return 'person';
  // A cheque has only a number.
  if (isChosen && /\D/.test(nameOf(largest))) return 'investing';
  return share >= HOUSING_SHARE ? 'large' : 'purchase';
}

function guessReceipt(
  { largest, share, received, isPerson }: Behaviour,
  setting: Setting,
): Guess {
  if (share < LARGE_SUM_SHARE) return isPerson ? 'person' : 'receipt';
  if (share >= HUGE_SHARE && leavesAgain(largest, setting)) return 'passing';
  if (isPerson && areChosenSums(received)) return 'own';
  // A round sum each month may be the member's own standing order.
  if (isMonthly(received)) return isRound(largest.amount) ? 'receipt' : 'pay';
  if (share >= HUGE_SHARE) return 'oneOff';
  if (monthsOf(received) >= SIDE_INCOME_MONTHS) return 'sideIncome';
  return setting.invests && !isPerson ? 'payout' : 'receipt';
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
