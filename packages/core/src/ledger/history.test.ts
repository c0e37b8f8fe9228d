import { expect, test } from 'vitest';
import { aHistory, anAccount, aRow, dollars } from '../testing';
import { flowsOf, fullMonthsBefore } from '.';

const checking = anAccount('2026-01-01', '2026-06-15');
const rent = ['01', '02', '03', '04', '05', '06'].map((month) =>
  aRow(`2026-${month}-01`, 1000),
);
const card = (from, to, more = {}) =>
  anAccount(from, to, { id: 'card', type: 'credit', ...more });
const onCard = (date, amount) =>
  aRow(date, amount, 'Bramble', { accountId: 'card' });
const june = { from: '2026-06-01', to: '2026-06-30' };

test('the account that ends first sets the day, unless it is closed or minor', () => {
  const asOf = (amount, more = {}) =>
    aHistory(
      [...rent, onCard('2026-02-03', amount)],
      [checking, card('2026-01-01', '2026-04-30', more)],
    ).asOf;
  expect(asOf(900)).toBe('2026-04-30');
  expect(asOf(900, { closed: true })).toBe('2026-06-15');
  expect(asOf(20)).toBe('2026-06-15');
});

test('a card without a full month is left out of both sides', () => {
  const history = aHistory(
    [...rent, onCard('2026-06-03', 900)],
    [checking, card('2026-05-20', '2026-06-15')],
  );
  expect(history.omittedAccounts.map(({ id }) => id)).toEqual(['card']);
  expect(history.spentIn(june)).toBe(dollars(1000));
  expect(fullMonthsBefore(history.covered, '2026-06-15')).toHaveLength(5);
});

test('a newly opened card counts as zero beforehand', () => {
  const history = aHistory(
    [...rent, onCard('2026-06-03', 900)],
    [checking, card('2026-05-20', '2026-06-15', { newlyOpened: true })],
  );
  expect(history.spentIn(june)).toBe(dollars(1900));
  expect(fullMonthsBefore(history.covered, '2026-06-15')).toHaveLength(5);
});

test('an earlier day knows nothing that came later', () => {
  const then = aHistory(
    [...rent, onCard('2026-06-03', 900)],
    [checking, card('2026-05-01', '2026-06-15')],
  ).on('2026-03-10');
  expect(then.asOf).toBe('2026-03-10');
  expect(then.accounts).toHaveLength(1);
  expect(then.transactions).toHaveLength(3);
  expect(then.spentIn({ from: '2026-01-01', to: '2026-12-31' })).toBe(
    dollars(3000),
  );
});

test('refunds count in net, but not as income or against spending', () => {
  const flows = flowsOf([
    aRow('2026-09-01', -1800),
    aRow('2026-09-04', 96),
    aRow('2026-09-11', -36, 'Bramble', { category: 'refund' }),
    aRow('2026-09-12', 500, 'Savings', { isTransfer: true }),
    aRow('2026-09-13', 70, 'Bramble', { excluded: true }),
  ]);
  expect(flows).toEqual({
    income: dollars(1800),
    spend: dollars(96),
    refunds: dollars(36),
    net: dollars(1740),
  });
});

test('money in that the member files under groceries is a refund', () => {
  const row = aRow('2026-09-01', -20, 'Fernleaf', {
    userCategory: 'groceries',
  });
  expect(flowsOf([row])).toMatchObject({ income: 0, refunds: dollars(20) });
});
