import { addDays, daysBetween, type Day } from '../calendar';
import { coveredThrough, type Account, type History } from '../ledger';
import { clamp, median } from '../money';

const RHYTHM_UNTIL_KNOWN_DAYS = 7;
const SHORTEST_RHYTHM_DAYS = 3;
const LONGEST_RHYTHM_DAYS = 31;
const FEWEST_GAPS = 2;
const REMEMBERED_GAPS = 5;
/** Each wait is twice the last, and after these the member is left in peace. */
const RHYTHMS_WAITED = [1, 3, 7, 15];

/** The day on which a statement came, and the accounts that it fed. */
export interface Update {
  day: Day;
  accountIds: readonly string[];
}

export interface UpdateReminder {
  day: Day;
  account: Account;
  /** The last day that its statements cover. */
  through: Day;
}

/** The usual number of days between updates. Several on one day are one. */
export function rhythmOf(updateDays: readonly Day[]): number {
  const days = [...new Set(updateDays)].sort().slice(-REMEMBERED_GAPS - 1);
  const gaps = days
    .slice(1)
    .map((day, at) => daysBetween(days[at] as Day, day));
  if (gaps.length < FEWEST_GAPS) return RHYTHM_UNTIL_KNOWN_DAYS;
  const usual = Math.round(median(gaps));
  return clamp(usual, SHORTEST_RHYTHM_DAYS, LONGEST_RHYTHM_DAYS);
}

/** The open account whose statements end first, which the compass therefore waits for. */
function accountBehind(history: History): Account | undefined {
  return history.activeAccounts.find(
    (account) => !account.closed && coveredThrough(account) === history.asOf,
  );
}

/** Every reminder until the next update, oldest first. None for an account that no statement feeds. */
export function updateReminders(
  history: History,
  updates: readonly Update[],
): UpdateReminder[] {
  const account = accountBehind(history);
  if (!account) return [];
  const days = updates
    .filter(({ accountIds }) => accountIds.includes(account.id))
    .map(({ day }) => day)
    .sort();
  const last = days.at(-1);
  if (!last) return [];
  const rhythm = rhythmOf(days);
  // The day after, so that someone who keeps their rhythm is never reminded.
  return RHYTHMS_WAITED.map((waited) => ({
    day: addDays(last, waited * rhythm + 1),
    account,
    through: history.asOf as Day,
  }));
}
