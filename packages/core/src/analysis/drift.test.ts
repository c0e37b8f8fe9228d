import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { aHistory, anAccount, aRow, dollars } from '../testing';
import { merchantDrift } from '.';

const TODAY = '2026-06-30';
const ago = (days: number) => addDays(TODAY, -days);

/** Each charge is [days ago, dollars]. */
function driftOf(charges: [number, number][], coveredDays = 120) {
  const rows = charges.map(([days, amount]) =>
    aRow(ago(days), amount, 'Copper Kettle'),
  );
  const accounts = [anAccount(ago(coveredDays - 1), TODAY)];
  return merchantDrift(aHistory(rows, accounts), TODAY);
}

const monthly = (amount: number): [number, number][] =>
  [45, 75, 105].map((days) => [days, amount]);

describe('merchantDrift', () => {
  it('lists a merchant that went from 40 a month to 60', () => {
    expect(driftOf([...monthly(40), [10, 60]])).toMatchObject([
      {
        merchantName: 'Copper Kettle',
        priorAverage: dollars(40),
        recent: dollars(60),
        rise: dollars(20),
        billingTiming: false,
      },
    ]);
  });

  it('needs both 20 more and a quarter more, to the cent', () => {
    expect(driftOf([...monthly(40), [10, 59.99]])).toEqual([]);
    expect(driftOf([...monthly(200), [10, 249.99]])).toEqual([]);
    expect(driftOf([...monthly(200), [10, 250]])).toHaveLength(1);
  });

  it('calls a merchant without earlier charges new, not drifting', () => {
    expect(driftOf([[10, 500]])).toEqual([]);
  });

  it('averages over the blocks that are covered, and needs one whole', () => {
    const charges: [number, number][] = [
      [40, 40],
      [10, 60],
    ];
    expect(driftOf(charges, 60)[0]?.priorAverage).toBe(dollars(40));
    expect(driftOf(charges, 59)).toEqual([]);
  });

  it('labels an unchanged bill that was charged twice in 30 days', () => {
    const rent = [119, 89, 58, 28, 0].map((days): [number, number] => [
      days,
      1200,
    ]);
    expect(driftOf(rent)).toMatchObject([
      { billingTiming: true, sustained: false },
    ]);
  });

  it('does not take two meals a month apart for a bill', () => {
    expect(
      driftOf([
        [40, 60],
        [5, 60],
      ]),
    ).toMatchObject([{ billingTiming: false }]);
  });

  it('is sustained only when the rise outlasts the largest charge', () => {
    const sustained = (...amounts: number[]) =>
      driftOf([
        ...monthly(40),
        ...amounts.map((amount, days): [number, number] => [days, amount]),
      ])[0]?.sustained;
    expect(sustained(20, 20, 20)).toBe(true);
    expect(sustained(19.99, 20, 90)).toBe(false);
    expect(sustained(50, 50)).toBe(false);
  });
});
