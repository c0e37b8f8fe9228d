import { addDays, earlierDay, laterDay, type Day } from '../calendar';
import {
  combinedBalance,
  coveredFrom,
  coveredThrough,
  through,
  type Account,
  type History,
} from '../ledger';
import { money, total, type Money } from '../money';

/** What the history's accounts hold at the end of a day, once pending rows clear. Null when any is unknown. */
export function heldOn(history: History): (day: Day) => Money | null {
  const pending = history.transactions.filter((row) => row.pending);
  return (day) => {
    const posted = combinedBalance(
      (account) => history.balanceOn(account, nearestActive(account, day)),
      history.accounts,
      day,
    );
    return posted === null
      ? null
      : money(posted - total(through(pending, day)));
  };
}

// Nothing moves before an account is opened or after it is closed.
function nearestActive(account: Account, day: Day): Day {
  const opening = addDays(coveredFrom(account) ?? day, -1);
  const opened = account.newlyOpened ? laterDay(day, opening) : day;
  const closing = coveredThrough(account) ?? day;
  return account.closed ? earlierDay(opened, closing) : opened;
}
