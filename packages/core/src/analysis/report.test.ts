import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, coversDay } from '../calendar';
import { categoryOf } from '../ledger';
import { roundMoney, total } from '../money';
import { aHistory, anAccount, aRow, dollars, SEEDED } from '../testing';
import { analysisReport } from '.';

const ACCOUNTS = ['checking', 'card'].map((id) =>
  anAccount('2026-01-01', '2026-04-15', { id }),
);

const anyHistory = fc
  .array(
    fc.record({
      offset: fc.integer({ min: 0, max: 104 }),
      cents: fc.integer({ min: -5_000, max: 20_000 }),
      merchant: fc.constantFrom('Fernleaf', 'Copper Kettle', ''),
      category: fc.constantFrom('groceries', 'dining', 'other'),
      accountId: fc.constantFrom('checking', 'card'),
      excluded: fc.boolean(),
    }),
    { size: 'medium' },
  )
  .map((drawn) =>
    aHistory(
      drawn.map(({ offset, cents, merchant, ...more }) =>
        aRow(addDays('2026-01-01', offset), cents / 100, merchant, more),
      ),
      ACCOUNTS,
    ),
  );

it('splits the same spend in every view', () => {
  const anyMonth = fc.constantFrom(undefined, '2026-02');
  fc.assert(
    fc.property(anyHistory, anyMonth, (history, month) => {
      const report = analysisReport(history, month);
      const { spend, drivers, merchants, accounts, comparison, trend } = report;
      const nested = accounts.flatMap((account) => account.merchants);
      const compared = comparison.categories.map(({ spent }) => ({
        amount: spent,
      }));
      for (const view of [drivers, merchants, accounts, nested, compared]) {
        expect(total(view)).toBe(spend);
      }
      expect(trend.at(-1).spend).toBe(spend);
    }),
    SEEDED,
  );
});

it('names exactly the days that each average comes from', () => {
  fc.assert(
    fc.property(anyHistory, (history) => {
      const { ranges, categories } = analysisReport(history).comparison;
      expect(ranges).toHaveLength(3);
      for (const { category, average } of categories) {
        const rows = history.spending.filter(
          (row) => categoryOf(row) === category && coversDay(ranges, row.date),
        );
        expect(roundMoney(total(rows) / ranges.length)).toBe(average);
      }
    }),
    SEEDED,
  );
});

it('tells a month without data from one without spending', () => {
  const coverage = [
    { from: '2026-01-01', to: '2026-02-28' },
    { from: '2026-04-01', to: '2026-04-15' },
  ];
  const history = aHistory(
    [aRow('2026-01-05', 40)],
    [anAccount('', '', { coverage })],
  );
  expect(analysisReport(history).trend.map((month) => month.coverage)).toEqual([
    'whole',
    'whole',
    'none',
    'partial',
  ]);
  expect(analysisReport(history, '2025-01').trend).toEqual([]);
  expect(analysisReport(history, '2026-05')).toBeNull();
});

it('counts a new account in the month, but not in the comparison', () => {
  const onCard = aRow('2026-04-12', 70, 'Fernleaf', { accountId: 'card' });
  const report = analysisReport(
    aHistory(
      [aRow('2026-03-05', 100), aRow('2026-04-11', 30), onCard],
      [ACCOUNTS[0], anAccount('2026-04-10', '2026-04-15', { id: 'card' })],
    ),
  );
  expect(report.spend).toBe(dollars(100));
  expect(report.comparison.categories[0].spent).toBe(dollars(30));
  expect(report.omitted).toEqual({
    accountIds: ['card'],
    transactionIds: [onCard.id],
  });
});
