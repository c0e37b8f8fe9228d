import type { TransactionRecord } from '@finance-habit/contract';
import {
  addMonths,
  coversDay,
  monthOf,
  monthRange,
  trailingDays,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import {
  categoryOf,
  isIncome,
  isRefund,
  isSpending,
  searchFor,
  type Category,
  type Countable,
} from '@finance-habit/core/ledger';
import type {
  CountedFlow,
  EvidenceFilter,
  EvidenceParams,
  GrossFlow,
} from '@/shared/routes';
import { ledgerRow } from './ledgerRows';

type RowTest = (row: TransactionRecord) => boolean;

export const PERIODS = ['all', 'thisMonth', 'lastMonth', 'last90'] as const;

export interface ListFilters {
  period: (typeof PERIODS)[number] | DayRange;
  accountIds: readonly string[];
  categories: readonly Category[];
}

export const NO_FILTERS: ListFilters = {
  period: 'all',
  accountIds: [],
  categories: [],
};

export function isFiltered(filters: ListFilters): boolean {
  const { period, accountIds, categories } = filters;
  return period !== 'all' || accountIds.length + categories.length > 0;
}

function daysOf(period: ListFilters['period'], today: Day): Partial<DayRange> {
  if (typeof period !== 'string') return period;
  return {
    all: {},
    thisMonth: monthRange(monthOf(today)),
    lastMonth: monthRange(addMonths(monthOf(today), -1)),
    last90: trailingDays(today, 90),
  }[period];
}

export function listTest(filters: ListFilters, today: Day): RowTest {
  const { period, accountIds, categories } = filters;
  const matches = filterTest({
    ...daysOf(period, today),
    ...(categories.length > 0 && { categories }),
  });
  return (row) =>
    matches(row) &&
    (accountIds.length === 0 || accountIds.includes(row.accountId));
}

export function searchTest(
  search: string,
  categoryNames: Record<Category, string>,
): RowTest {
  return searchFor<TransactionRecord>(search, {
    amountOf: (row) => row.amount,
    categoryNameOf: (row) => categoryNames[categoryOf(row)],
  });
}

type FlowTests<Flow extends string> = Record<Flow, (row: Countable) => boolean>;

const GROSS_TESTS: FlowTests<GrossFlow> = {
  in: (row) => row.amount < 0,
  out: (row) => row.amount > 0,
  any: () => true,
};

export function isGross({ flow }: EvidenceFilter): boolean {
  return !!flow && flow in GROSS_TESTS;
}

const FLOW_TESTS: FlowTests<CountedFlow | GrossFlow> = {
  ...GROSS_TESTS,
  spending: isSpending,
  income: isIncome,
  refunds: isRefund,
  counted: (row) => isSpending(row) || isIncome(row) || isRefund(row),
};

function filterTest(filter: EvidenceFilter): RowTest {
  const { from, to, categories, merchantKey, accountId, currency, flow } =
    filter;
  const leftOut = new Set(filter.withoutIds);
  return (row) =>
    (!from || row.date >= from) &&
    (!to || row.date <= to) &&
    (!filter.ranges || coversDay(filter.ranges, row.date)) &&
    (!categories || categories.includes(categoryOf(row))) &&
    (merchantKey === undefined || row.merchantKey === merchantKey) &&
    (!accountId || row.accountId === accountId) &&
    (!currency || row.currency === currency) &&
    (!flow || FLOW_TESTS[flow](ledgerRow(row))) &&
    !leftOut.has(row.id);
}

export function evidenceTest(params: EvidenceParams): RowTest {
  if ('filter' in params) return filterTest(params.filter);
  const ids = new Set(params.ids);
  return (row) => ids.has(row.id);
}
