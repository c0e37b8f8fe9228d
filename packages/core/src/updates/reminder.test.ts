import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../calendar';
import { aHistory, anAccount, aRow, SEEDED } from '../testing';
import { rhythmOf, updateReminders } from './reminder';

const card = anAccount('2026-01-01', '2026-05-20', { id: 'card' });
const history = aHistory(
  [
    aRow('2026-05-01', 300),
    aRow('2026-05-02', 300, 'Tailor', { accountId: 'card' }),
  ],
  [anAccount('2026-01-01', '2026-06-10'), card],
);
const updatesOf = (accountId, ...days) =>
  days.map((day) => ({ day, accountIds: [accountId] }));

test.each([
  [['2026-03-01'], 7],
  [['2026-03-01', '2026-03-01', '2026-04-01'], 7],
  [['2026-03-01', '2026-04-01', '2026-05-02'], 31],
  [['2026-03-01', '2026-03-15', '2026-03-16', '2026-03-30'], 14],
  [['2026-03-01', '2026-03-02', '2026-03-03'], 3],
])('updates on %j are a rhythm of %i days', (days, rhythm) => {
  expect(rhythmOf(days)).toBe(rhythm);
});

test('reminds about the account that is behind, by its own updates, ever more rarely', () => {
  const reminders = updateReminders(history, [
    ...updatesOf('card', '2026-05-21'),
    ...updatesOf('checking', '2026-06-04', '2026-06-11'),
  ]);
  expect(reminders.map(({ day, account }) => [day, account.id])).toEqual([
    ['2026-05-29', 'card'],
    ['2026-06-12', 'card'],
    ['2026-07-10', 'card'],
    ['2026-09-04', 'card'],
  ]);
});

test('a feed needs no reminder', () => {
  expect(updateReminders(history, [])).toEqual([]);
});

test('a member who keeps any rhythm updates before the reminder', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 31 }), (gap) => {
      const days = [0, 1, 2].map((n) => addDays('2026-01-10', n * gap));
      const [first] = updateReminders(history, updatesOf('card', ...days));
      expect(daysBetween(days[2], first.day)).toBeGreaterThan(gap);
    }),
    SEEDED,
  );
});
