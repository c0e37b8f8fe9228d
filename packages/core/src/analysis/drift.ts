import { addDays, covers, touches, trailingDays, type Day } from '../calendar';
import { groupBy, within, type History, type Transaction } from '../ledger';
import {
  largestOf,
  money,
  roundMoney,
  total,
  wholeUnits,
  type Money,
} from '../money';
import { haveOnePrice, rhythmOf } from '../recurring';

export const DRIFT_DAYS = 30;
const PRIOR_BLOCKS = 3;
export const DRIFT_PRIOR_DAYS = PRIOR_BLOCKS * DRIFT_DAYS;
const RISE_PERCENT = 125;
const RISE_UNITS = 20;
const MIN_CHARGES = 3;
const BILL_MIN_GAP_DAYS = 13;

export interface MerchantDrift {
  merchantKey: string;
  merchantName: string;
  /** Spent in the last 30 days. */
  recent: Money;
  /** The monthly average of the 90 days before those. */
  priorAverage: Money;
  rise: Money;
  /** An unchanged bill that fell into the last 30 days once more than on average. */
  billingTiming: boolean;
  /** A change of habit, not one large purchase: worth a card. */
  sustained: boolean;
  /** The charges of the last 30 days. */
  rows: readonly Transaction[];
}

/** Merchants where spending is creeping up as of `day`, largest rise first. */
export function merchantDrift(history: History, day: Day): MerchantDrift[] {
  const recentDays = trailingDays(day, DRIFT_DAYS);
  const blocks = Array.from({ length: PRIOR_BLOCKS }, (_, index) =>
    trailingDays(addDays(day, -DRIFT_DAYS * (index + 1)), DRIFT_DAYS),
  );
  if (!blocks.some((block) => covers(history.covered, block))) return [];
  const known = blocks.filter((block) => touches(history.covered, block));
  const chargesIn = (ranges: typeof blocks): Map<string, Transaction[]> =>
    groupBy(
      ([] as Transaction[]).concat(
        ...ranges.map((range) => within(history.spending, range)),
      ),
      (row) => row.merchantKey,
    );
  const earlier = chargesIn([...known].reverse());
  const leastRise = wholeUnits(RISE_UNITS, history.currency);

  const drifts: MerchantDrift[] = [];
  for (const [merchantKey, rows] of chargesIn([recentDays])) {
    const priorRows = earlier.get(merchantKey);
    if (merchantKey === '' || !priorRows) continue;
    // Multiplied by the number of blocks, so that the comparison is exact.
    const prior = total(priorRows);
    const recent = total(rows);
    const scaled = recent * known.length;
    if (scaled - prior < leastRise * known.length) continue;
    if (BigInt(scaled) * BigInt(100) < BigInt(prior) * BigInt(RISE_PERCENT)) {
      continue;
    }
    const priorAverage = roundMoney(prior / known.length);
    const largest = largestOf(rows);
    const charges = [...priorRows, ...rows];
    const cadence = haveOnePrice(charges) ? rhythmOf(charges) : null;
    const billingTiming = cadence !== null && cadence.days >= BILL_MIN_GAP_DAYS;
    drifts.push({
      merchantKey,
      merchantName: rows[rows.length - 1]?.merchantName ?? merchantKey,
      recent,
      priorAverage,
      rise: money(recent - priorAverage),
      billingTiming,
      sustained:
        !billingTiming &&
        Math.min(rows.length, priorRows.length) >= MIN_CHARGES &&
        (recent - largest) * known.length >= prior,
      rows,
    });
  }
  return drifts.sort(
    (a, b) => b.rise - a.rise || (a.merchantKey < b.merchantKey ? -1 : 1),
  );
}
