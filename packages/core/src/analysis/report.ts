import {
  addDays,
  earlierDay,
  monthOf,
  monthRange,
  monthToDate,
  trailingDays,
  type DayRange,
  type Month,
} from '../calendar';
import {
  categoryOf,
  flowsOf,
  isSpending,
  omittedSpendingIds,
  within,
  type Category,
  type Flows,
  type History,
} from '../ledger';
import { coverageKindOf, type CoverageKind } from './coverageKind';
import { comparisonOn, type Comparison } from './comparison';
import {
  DRIFT_DAYS,
  DRIFT_PRIOR_DAYS,
  merchantDrift,
  type MerchantDrift,
} from './drift';
import {
  rankBy,
  rankMerchants,
  type MerchantPortion,
  type Portion,
} from './ranking';
import { spendingTrend, type TrendMonth } from './trend';

export interface AnalysisReport extends Flows, DayRange {
  month: Month;
  currency: string;
  coverage: CoverageKind;
  drivers: (Portion<Category> & { topMerchant: string | null })[];
  merchants: MerchantPortion[];
  accounts: (Portion<string> & { merchants: MerchantPortion[] })[];
  comparison: Comparison;
  drift: { recent: DayRange; prior: DayRange; merchants: MerchantDrift[] };
  trend: TrendMonth[];
  /** Accounts too new to compare, and their spending. Only `comparison` and `drift` leave them out. */
  omitted: { accountIds: string[]; transactionIds: string[] };
}

/** One month up to the history's last day, or else the latest. Null before any data and for a later month. */
export function analysisReport(
  history: History,
  month?: Month,
): AnalysisReport | null {
  const { asOf, currency, transactions } = history;
  if (!asOf || (month && month > monthOf(asOf))) return null;
  const day = month ? earlierDay(monthRange(month).to, asOf) : asOf;
  const days = monthToDate(day);
  const rows = within(transactions, days);
  const spending = rows.filter(isSpending);
  const recent = trailingDays(day, DRIFT_DAYS);
  return {
    ...days,
    ...flowsOf(rows),
    month: monthOf(day),
    currency,
    coverage: coverageKindOf(history.covered, days, rows),
    drivers: rankBy(spending, categoryOf).map((driver) => ({
      ...driver,
      topMerchant: rankMerchants(driver.rows)[0]?.name ?? null,
    })),
    merchants: rankMerchants(spending),
    accounts: rankBy(spending, (row) => row.accountId).map((account) => ({
      ...account,
      merchants: rankMerchants(account.rows).map((merchant) => ({
        ...merchant,
        share: merchant.share * account.share,
      })),
    })),
    comparison: comparisonOn(history, day),
    drift: {
      recent,
      prior: trailingDays(addDays(recent.from, -1), DRIFT_PRIOR_DAYS),
      merchants: merchantDrift(history, day),
    },
    trend: spendingTrend(history, day),
    omitted: {
      accountIds: history.omittedAccounts.map(({ id }) => id),
      transactionIds: omittedSpendingIds(history),
    },
  };
}
