import { earlierDay, type Day, type DayRange } from '../calendar';
import { money, ZERO } from '../money';
import type { Account } from './account';
import { balancesFrom, withBalanceOn, type BalanceOn } from './balances';
import { sharedCoverage } from './coverage';
import { groupBy, through } from './rows';
import { runningTotal, type RangeTotal } from './runningTotal';
import { accountRoles, earliestEnd } from './spendingAccounts';
import { isSpending, type Transaction } from './transaction';

/** A member's ledger in their main currency: what every rule reads. */
export interface History {
  currency: string;
  /** With the balances they had on the history's last day. */
  accounts: readonly Account[];
  /** Oldest first. May run past `asOf`. */
  transactions: readonly Transaction[];
  /** The rows that count as spending, oldest first, without those of `omittedAccounts`. */
  spending: readonly Transaction[];
  /** The sum of `spending` over a range, in constant time. */
  spentIn: RangeTotal;
  balanceOn: BalanceOn;
  activeAccounts: readonly Account[];
  omittedAccounts: readonly Account[];
  /** The days that every active account covers. Anything else is unknown, not zero. */
  covered: readonly DayRange[];
  /** The day that figures are computed at. Null before any data. */
  asOf: Day | null;
  /** The history as it was known at the end of `day`. Cheap enough to call for every day of a replay. */
  on: (day: Day) => History;
}

export const LAST_DAY: Day = '2199-12-31';

/** What every day's view of one ledger shares. */
interface Source {
  currency: string;
  accounts: readonly Account[];
  transactions: readonly Transaction[];
  spending: readonly Transaction[];
  /** Spending by account id. */
  totals: ReadonlyMap<string, RangeTotal>;
  spentFromAll: RangeTotal;
  balances: () => BalanceOn;
}

/** `rows` are sorted by date, and may hold other currencies. */
export function buildHistory(
  allAccounts: readonly Account[],
  rows: readonly Transaction[],
  currency: string,
): History {
  const transactions: Transaction[] = [];
  const spending: Transaction[] = [];
  for (const row of rows) {
    if (row.currency !== currency) continue;
    transactions.push(row);
    if (isSpending(row)) spending.push(row);
  }
  const totals = new Map<string, RangeTotal>();
  for (const [id, own] of groupBy(spending, (row) => row.accountId)) {
    totals.set(id, runningTotal(own));
  }
  const accounts = allAccounts.filter((one) => one.currency === currency);
  let total: RangeTotal | undefined;
  const spentFromAll: RangeTotal = (range) =>
    (total ??= runningTotal(spending))(range);
  let balanceOn: BalanceOn | undefined;
  const balances = (): BalanceOn => (balanceOn ??= balancesFrom(transactions));
  return new KnownHistory(
    {
      currency,
      accounts,
      transactions,
      spending,
      totals,
      spentFromAll,
      balances,
    },
    LAST_DAY,
  );
}

// A class, because a replay makes thousands and an object literal with getters is slow to build.
class KnownHistory implements History {
  readonly currency: string;
  readonly activeAccounts: readonly Account[];
  readonly omittedAccounts: readonly Account[];
  readonly covered: readonly DayRange[];
  readonly asOf: Day | null;
  private knownAccounts?: readonly Account[];
  private knownRows?: readonly Transaction[];
  private knownSpending?: readonly Transaction[];

  constructor(
    private readonly source: Source,
    private readonly day: Day,
  ) {
    const { active, omitted } = accountRoles(
      source.accounts.map((account) => accountOn(account, day)).filter(hasData),
      ({ id }) => source.totals.get(id) ?? (() => ZERO),
      source.spentFromAll,
    );
    this.currency = source.currency;
    this.activeAccounts = active;
    this.omittedAccounts = omitted;
    this.covered = sharedCoverage(active);
    this.asOf = earliestEnd(active);
  }

  get accounts(): readonly Account[] {
    return (this.knownAccounts ??= this.source.accounts
      .map((account) => withBalanceOn(this.balanceOn, account, this.day))
      .map((account) => accountOn(account, this.day))
      .filter(hasData));
  }

  get transactions(): readonly Transaction[] {
    return (this.knownRows ??= through(this.source.transactions, this.day));
  }

  get spending(): readonly Transaction[] {
    if (this.knownSpending) return this.knownSpending;
    const known = through(this.source.spending, this.day);
    return (this.knownSpending =
      this.omittedAccounts.length === 0
        ? known
        : known.filter((row) => this.counts(row.accountId)));
  }

  readonly spentIn: RangeTotal = ({ from, to }) => {
    const range = { from, to: earlierDay(to, this.day) };
    let sum = 0;
    this.source.totals.forEach((totalIn, id) => {
      if (this.counts(id)) sum += totalIn(range);
    });
    return money(sum);
  };

  readonly balanceOn: BalanceOn = (account, at) =>
    at > this.day ? null : this.source.balances()(account, at);

  readonly on = (earlier: Day): History =>
    new KnownHistory(this.source, earlierDay(earlier, this.day));

  private counts(accountId: string): boolean {
    return !this.omittedAccounts.some(({ id }) => id === accountId);
  }
}

function hasData(account: Account): boolean {
  return account.coverage.length > 0;
}

function accountOn(account: Account, day: Day): Account {
  if (account.coverage.every(({ to }) => to <= day)) return account;
  const coverage = account.coverage
    .filter(({ from }) => from <= day)
    .map(({ from, to }) => ({ from, to: earlierDay(to, day) }));
  return { ...account, coverage };
}

/** The currency with the most transactions. */
export function commonestCurrency(rows: readonly Transaction[]): string | null {
  const counts = [...groupBy(rows, (row) => row.currency)];
  counts.sort(([a, x], [b, y]) => y.length - x.length || (a < b ? -1 : 1));
  return counts[0]?.[0] ?? null;
}
