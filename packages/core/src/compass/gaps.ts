import { addDays, monthToDate, type Day, type DayRange } from '../calendar';
import { sharedCoverage, type History } from '../ledger';

export interface Gap extends DayRange {
  accountName: string;
}

/** The days of the month so far that an account which carries spending has no data for. */
export function gapsOf(known: History, day: Day): Gap[] {
  const month = monthToDate(day);
  return known.activeAccounts.flatMap((account) => {
    const gaps: Gap[] = [];
    const miss = (from: Day, to: Day): unknown =>
      from <= to && gaps.push({ accountName: account.name, from, to });
    // Beside a companion with every day, a closed or new account shows what it is known to cover.
    const whole = {
      ...account,
      coverage: [month],
      closed: false,
      newlyOpened: false,
    };
    let next = month.from;
    for (const { from, to } of sharedCoverage([account, whole])) {
      miss(next, addDays(from, -1));
      next = addDays(to, 1);
    }
    miss(next, day);
    return gaps;
  });
}
