import { describe, expect, it } from 'vitest';
import { aHistory, anAccount, aRow, dollars } from '../testing';
import { historicalAverage } from '.';

const rows = [
  aRow('2025-07-10', 9000),
  aRow('2025-12-05', 120),
  aRow('2026-01-05', 60),
  aRow('2026-01-31', 420),
  aRow('2026-02-03', 75),
  aRow('2026-02-04', 500, 'Savings', { isTransfer: true }),
];
const history = aHistory(rows, [anAccount('2025-07-01', '2026-02-28')]);

describe('historicalAverage', () => {
  it('averages six full months, empty ones too, and compares the same days', () => {
    const { months, categories } = historicalAverage(history, '2026-02-10');
    expect([months[0], months.length]).toEqual(['2025-08', 6]);
    expect(categories).toEqual([
      {
        category: 'groceries',
        spent: dollars(75),
        average: dollars(100),
        averageToDate: dollars(30),
        monthsWithSpending: 2,
      },
    ]);
  });

  it('compares a finished February with whole months', () => {
    const [groceries] = historicalAverage(history, '2026-02-28').categories;
    expect(groceries?.averageToDate).toBe(dollars(100));
  });

  it('leaves out a month that is only partly covered', () => {
    const short = aHistory(rows, [anAccount('2025-12-02', '2026-02-28')]);
    expect(historicalAverage(short, '2026-02-10').months).toEqual(['2026-01']);
  });
});
