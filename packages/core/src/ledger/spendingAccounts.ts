import {
  daysBetween,
  earlierDay,
  laterDay,
  trailingDays,
  type Day,
} from '../calendar';
import type { Account } from './account';
import {
  coveredFrom,
  coveredThrough,
  fullMonthsBefore,
  sharedCoverage,
} from './coverage';
import type { RangeTotal } from './runningTotal';

const MINOR_ACCOUNT_SHARE = 0.05;
const SHARE_WINDOW_DAYS = 365;

export interface AccountRoles {
  /** Carry the member's spending, so a day counts only when all of them cover it. */
  active: Account[];
  /** Linked too recently to have a full month: left out of both sides of every comparison. */
  omitted: Account[];
}

/** `accounts` all have some coverage. */
export function accountRoles(
  accounts: readonly Account[],
  spentFrom: (account: Account) => RangeTotal,
  spentFromAll: RangeTotal,
): AccountRoles {
  const active = majorAccounts(accounts, spentFrom, spentFromAll);
  if (active.length === 1) return { active, omitted: [] };
  const byStart = [...active].sort((a, b) =>
    daysBetween(coveredFrom(b) as Day, coveredFrom(a) as Day),
  );
  const day = earliestEnd(active);
  for (let kept = byStart.length; day && kept > 0; kept--) {
    const longest = byStart.slice(0, kept);
    if (fullMonthsBefore(sharedCoverage(longest), day, 1).length > 0) {
      return { active: longest, omitted: byStart.slice(kept) };
    }
  }
  return { active, omitted: [] };
}

/** The last day that every open account covers. */
export function earliestEnd(accounts: readonly Account[]): Day | null {
  const endOf = (account: Account): Day => coveredThrough(account) as Day;
  const open = accounts.filter((account) => !account.closed);
  if (open.length > 0) return open.map(endOf).reduce(earlierDay);
  return accounts.length > 0 ? accounts.map(endOf).reduce(laterDay) : null;
}

// Each account is weighed over its own last year, so one that has gone stale still holds back the compass.
function majorAccounts(
  accounts: readonly Account[],
  spentFrom: (account: Account) => RangeTotal,
  spentFromAll: RangeTotal,
): Account[] {
  if (accounts.length === 1) return [...accounts];
  const major = accounts.filter((account) => {
    const year = trailingDays(
      coveredThrough(account) as Day,
      SHARE_WINDOW_DAYS,
    );
    const from = laterDay(year.from, coveredFrom(account) as Day);
    const window = { from, to: year.to };
    const own = spentFrom(account)(window);
    return own > 0 && own >= spentFromAll(window) * MINOR_ACCOUNT_SHARE;
  });
  return major.length > 0 ? major : [...accounts];
}
