import { dayFromNumber, dayNumber, type Day } from '../calendar';
import { money, roundMoney, total, type Money } from '../money';
import { stillDue, type Bill, type DueBill } from '../recurring';
import type { Groundwork } from './groundwork';
import { remainderAfter, type PastSpending } from './remainder';
import type { UsualMonth } from './usualMonth';

const PAD_SHARE = 0.03;
/** A few weeks of history have not yet shown how much a month can vary. */
const EARLY_PAD_SHARE = 0.1;

/** Where the month is heading: `forecast` is what is spent, plus `billsDue`, plus `everydayLeft`. */
export interface Outlook {
  forecast: Money;
  low: Money;
  high: Money;
  billsDue: Money;
  everydayLeft: Money;
  bills: readonly Bill[];
  due: readonly DueBill[];
  past: PastSpending;
}

export function outlookOn(
  groundwork: Groundwork,
  usual: UsualMonth,
  spent: Money,
  day: Day,
): Outlook {
  const { bills, past } = groundwork.on(day);
  const daysLeft = groundwork.month.to - dayNumber(day);
  const due =
    daysLeft > 0
      ? stillDue(bills, day, dayFromNumber(groundwork.month.to))
      : [];
  const billsDue = total(due);
  const { likely, low, high } = remainderAfter(
    past,
    groundwork.month,
    dayNumber(day),
  );
  const everydayLeft = roundMoney(likely);
  const committed = spent + billsDue;
  const padShare = usual.early ? EARLY_PAD_SHARE : PAD_SHARE;
  const pad = daysLeft > 0 ? usual.average * padShare : 0;
  return {
    forecast: money(committed + everydayLeft),
    low: roundMoney(Math.max(spent, committed + Math.min(low, likely) - pad)),
    high: roundMoney(committed + Math.max(high, likely) + pad),
    billsDue,
    everydayLeft,
    bills,
    due,
    past,
  };
}
