import { describe, expect, it } from 'vitest';
import { anAccount, aRow } from '../testing';
import { daysHiddenBy, watchAccounts } from './removals';

const account = anAccount('2026-01-01', '2026-03-31');
const rows = [aRow('2026-03-05', 20)];
const seen = watchAccounts([], [account], rows, '2026-04-01');
const removed = watchAccounts(seen, [], [], '2026-04-10');

function linkedAgain(from, mask = account.mask) {
  const again = anAccount(from, '2026-04-30', { id: 'again', mask });
  const own = [aRow('2026-03-05', 20, 'Shop', { accountId: 'again' })];
  return daysHiddenBy(watchAccounts(removed, [again], own, '2026-05-01'));
}

describe('days hidden by a removal', () => {
  it('run from the first covered day to the day of removal, and grow no further', () => {
    expect(daysHiddenBy(seen)).toEqual([]);
    expect(daysHiddenBy(watchAccounts(removed, [], [], '2026-06-01'))).toEqual([
      { from: '2026-01-01', to: '2026-04-10' },
    ]);
  });

  it('come back with the account, as far as its history does', () => {
    expect(linkedAgain('2026-01-01')).toEqual([]);
    expect(linkedAgain('2026-03-01')).toEqual([
      { from: '2026-01-01', to: '2026-02-28' },
    ]);
  });

  it('do not come back with another account', () => {
    expect(linkedAgain('2026-01-01', '9999')).toEqual(daysHiddenBy(removed));
  });

  it('include those of an undone statement', () => {
    const shorter = anAccount('2026-03-01', '2026-03-31');
    expect(
      daysHiddenBy(watchAccounts(seen, [shorter], rows, '2026-04-02')),
    ).toEqual([{ from: '2026-01-01', to: '2026-02-28' }]);
  });
});
