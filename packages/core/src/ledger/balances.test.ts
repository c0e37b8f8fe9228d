import { describe, expect, it } from 'vitest';
import { anAccount, aRow, dollars } from '../testing';
import { balancesFrom, combinedBalance, withBalanceOn } from './balances';

const checking = anAccount('2026-03-01', '2026-03-31', {
  currentBalance: dollars(1000),
  balanceDate: '2026-03-20',
});
const balanceOn = balancesFrom([
  aRow('2026-03-01', 50),
  aRow('2026-03-10', -400),
  aRow('2026-03-15', 70, 'Own savings', { isTransfer: true }),
  aRow('2026-03-18', 999, 'Hold', { pending: true }),
  aRow('2026-03-25', 30, 'Gift', { excluded: true }),
]);

describe('balances by day', () => {
  it.each([
    ['2026-02-28', 720],
    ['2026-03-09', 670],
    ['2026-03-10', 1070],
    ['2026-03-20', 1000],
    ['2026-03-31', 970],
  ])('counts every posted row between %s and the stated day', (day, held) => {
    expect(balanceOn(checking, day)).toBe(dollars(held));
  });

  it('knows nothing outside coverage or across a gap', () => {
    const coverage = [
      { from: '2026-01-01', to: '2026-01-31' },
      ...checking.coverage,
    ];
    expect(balanceOn({ ...checking, coverage }, '2026-01-20')).toBeNull();
    expect(balanceOn(checking, '2026-04-01')).toBeNull();
  });

  it('cannot use a balance stated long after the rows end', () => {
    const late = { ...checking, balanceDate: '2026-04-10' };
    expect(balanceOn(late, '2026-03-31')).toBeNull();
  });

  it('takes card debt from cash, and gives no total when one part is unknown', () => {
    const card = { ...checking, id: 'card', currentBalance: dollars(-300) };
    const unknown = { ...card, currentBalance: null };
    const day = '2026-03-20';
    expect(combinedBalance(balanceOn, [checking, card], day)).toBe(70_000);
    expect(combinedBalance(balanceOn, [checking, unknown], day)).toBeNull();
  });

  it('restates a later balance as the one held on an earlier day', () => {
    expect(withBalanceOn(balanceOn, checking, '2026-03-09')).toMatchObject({
      currentBalance: dollars(670),
      balanceDate: '2026-03-09',
    });
    expect(withBalanceOn(balanceOn, checking, '2026-03-25')).toBe(checking);
  });
});
