import { addDays, earlierDay, laterDay, type Day } from '../calendar';
import {
  byDate,
  combinedBalance,
  coveredFrom,
  coveredThrough,
  through,
  type Account,
  type BalanceOn,
  type History,
} from '../ledger';
import { money, total, type Money } from '../money';

/** A balance that some statement gave. Those before a gap are the only way to know the days before it. */
export interface StatedBalance {
  accountId: string;
  amount: Money;
  date: Day;
}

export interface Held {
  /** What the accounts hold at the end of a day, once pending rows clear. Null when any is unknown. */
  on: (day: Day) => Money | null;
  unknownOn: (day: Day) => Account[];
}

export function heldIn(
  history: History,
  stated: readonly StatedBalance[],
): Held {
  const pending = history.transactions.filter((row) => row.pending);
  const latestFirst = [...stated].sort(byDate).reverse();
  const balanceOn: BalanceOn = (account, day) => {
    const at = nearestActive(account, day);
    return latestFirst
      .filter(({ accountId }) => accountId === account.id)
      .reduce(
        (known, { amount, date }) =>
          known ??
          history.balanceOn(
            { ...account, currentBalance: amount, balanceDate: date },
            at,
          ),
        history.balanceOn(account, at),
      );
  };
  return {
    on(day) {
      const posted = combinedBalance(balanceOn, history.accounts, day);
      return posted === null
        ? null
        : money(posted - total(through(pending, day)));
    },
    unknownOn: (day) =>
      history.accounts.filter((account) => balanceOn(account, day) === null),
  };
}

// Nothing moves before an account is opened or after it is closed.
function nearestActive(account: Account, day: Day): Day {
  const opening = addDays(coveredFrom(account) ?? day, -1);
  const opened = account.newlyOpened ? laterDay(day, opening) : day;
  const closing = coveredThrough(account) ?? day;
  return account.closed ? earlierDay(opened, closing) : opened;
}
