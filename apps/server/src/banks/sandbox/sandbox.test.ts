import { addDays, eachDay, lengthOf } from '@finance-habit/core/calendar';
import { total } from '@finance-habit/core/money';
import { SEEDED } from '@finance-habit/core/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  askSandbox,
  SANDBOX_PROFILES,
  sampleStatement,
  sandboxAccounts,
} from '.';

const linkedOn = '2026-03-14';
const logins = fc.record({
  profile: fc.constantFrom(...SANDBOX_PROFILES),
  seed: fc.nat(),
  linkedOn: fc.nat(365).map((days) => addDays('2026-01-01', days)),
});
const through = (login, to) => sandboxAccounts(login, { from: '', to });
const posted = (account) => account.rows.filter((row) => !row.pending);

test('posted rows never change, and explain every change of balance', () => {
  fc.assert(
    fc.property(logins, fc.integer({ min: 1, max: 70 }), (login, days) => {
      const later = through(login, addDays(login.linkedOn, days));
      through(login, login.linkedOn).forEach((before, index) => {
        const known = new Set(posted(before).map((row) => row.bankId));
        const rows = posted(later[index]);
        const added = rows.filter((row) => !known.has(row.bankId));
        expect(rows.filter((row) => known.has(row.bankId))).toEqual(
          posted(before),
        );
        expect(later[index].balance.amount + total(added)).toBe(
          before.balance.amount,
        );
      });
    }),
    { ...SEEDED, numRuns: 20 },
  );
});

test('pending rows post, some with a tip, or drop', () => {
  const login = { profile: 'steady', seed: 1, linkedOn } as const;
  const rowsOn = (day) => through(login, day).flatMap(({ rows }) => rows);
  const settled = rowsOn(addDays(linkedOn, 50));
  const outcomes = eachDay({ from: linkedOn, to: addDays(linkedOn, 45) })
    .flatMap((day) => rowsOn(day).filter((row) => row.pending))
    .map((hold) => {
      const row = settled.find((one) => one.settlesBankId === hold.bankId);
      if (!row) return 'dropped';
      return row.amount > hold.amount ? 'tipped' : 'posted';
    });
  expect(new Set(outcomes)).toEqual(new Set(['posted', 'tipped', 'dropped']));
});

test('the newcomer has 20 days, and the others 18 full months', () => {
  const periodOf = (profile) =>
    through({ profile, seed: 1, linkedOn }, linkedOn)[0].period;
  expect(lengthOf(periodOf('newcomer'))).toBe(20);
  expect(periodOf('saver')).toEqual({ from: '2024-09-01', to: linkedOn });
});

test('the saver builds savings and pays the card down', () => {
  const login = { profile: 'saver', seed: 1, linkedOn } as const;
  const [, savingsThen, cardThen] = through(login, addDays(linkedOn, -365));
  const [, savings, card] = through(login, linkedOn);
  expect(savings.balance.amount).toBeGreaterThan(savingsThen.balance.amount);
  expect(card.balance.amount).toBeGreaterThan(cardThen.balance.amount / 2);
});

test('trouble starts on its day', () => {
  const login = { profile: 'newcomer', seed: 1, linkedOn } as const;
  const trouble = { status: 'reauth_required', from: '2026-03-15' } as const;
  const statusOn = (to) => askSandbox(login, trouble, { from: '', to }).status;
  expect(statusOn('2026-03-14')).toBe('connected');
  expect(statusOn('2026-03-15')).toBe('reauth_required');
});

test.each([500, 5000, 20_000])('a sample statement has %i rows', (rows) => {
  const lines = sampleStatement({ rows, seed: 7, lastDay: linkedOn })
    .split('\r\n')
    .slice(1);
  expect(lines).toHaveLength(rows);
  expect(lines[0] > '2016-01-01').toBe(true);
});
