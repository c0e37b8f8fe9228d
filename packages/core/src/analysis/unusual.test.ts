import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { byDate, type Transaction } from '../ledger';
import { money } from '../money';
import { anAccount, aRow, dollars, SEEDED } from '../testing';
import { findUnusual } from '.';

const START = '2026-01-01';
const day = (offset: number) => addDays(START, offset);
const find = (rows: Transaction[], from = START) =>
  findUnusual(rows, [anAccount(START, day(200))], from);
const visits = (...amounts: number[]) =>
  amounts.map((amount, offset) => aRow(day(offset), amount));

describe('findUnusual', () => {
  it('flags more than three times the median of three earlier charges', () => {
    expect(find(visits(8, 10, 50, 30.01))).toMatchObject([
      { reason: 'large', usual: dollars(10), row: { date: day(3) } },
    ]);
    expect(find(visits(8, 10, 50, 30))).toEqual([]);
    expect(find(visits(10, 10, 90))).toEqual([]);
  });

  it('flags a new merchant above 100 once the account is 60 days old', () => {
    expect(find([aRow(day(60), 100.01)])[0]?.reason).toBe('newMerchant');
    expect(find([aRow(day(60), 100)])).toEqual([]);
    expect(find([aRow(day(59), 900)])).toEqual([]);
  });

  it('reads 100 in the currency of the account', () => {
    const yen = { currency: 'JPY', amount: money(101) };
    expect(find([aRow(day(60), 0, 'Kiosk', yen)])).toHaveLength(1);
  });

  it('leaves inflows, transfers and exclusions alone', () => {
    expect(
      find([
        aRow(day(70), -900, 'Employer'),
        aRow(day(71), 900, 'Savings', { isTransfer: true }),
        aRow(day(72), 900, 'Airline', { excluded: true }),
        aRow(day(73), 900, 'Airline'),
      ]),
    ).toEqual([]);
  });

  it('finds from a changed day what it finds from the start', () => {
    const row = fc
      .tuple(fc.nat(120), fc.integer({ min: 1, max: 300 }), fc.nat(3))
      .map(([offset, amount, shop]) => aRow(day(offset), amount, `S${shop}`));
    fc.assert(
      fc.property(fc.array(row, { size: 'medium' }), fc.nat(120), (any, at) => {
        const rows = any.sort(byDate);
        expect(new Set(find(rows, day(at)))).toEqual(
          new Set(find(rows).filter((found) => found.row.date >= day(at))),
        );
      }),
      SEEDED,
    );
  });
});
