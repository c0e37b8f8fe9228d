import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { replayHabit, startHabit, type HabitRule } from '../habits';
import { aHistory, anAccount } from '../testing';
import { activeStreakDays, itemisedScore, meanScore } from '.';

describe('itemisedScore', () => {
  it.each([
    [0, null, 0, 500],
    [4, 'on_track', 1, 690],
    [4, 'drifting', 0, 540],
    [0, 'off_course', 0, 400],
    [21, null, 0, 700],
    [20, 'on_track', 5, 1000],
  ] as const)(
    'scores %i streak days, %s and %i goals as %i',
    (streakDays, compassState, goalsOnPace, value) => {
      expect(
        itemisedScore({ streakDays, compassState, goalsOnPace }).value,
      ).toBe(value);
    },
  );
});

describe('activeStreakDays', () => {
  it('adds streaks, a week as seven days, and identical rules once', () => {
    const history = aHistory([], [anAccount('2026-03-01', '2026-03-31')]);
    const replay = (period: HabitRule['period'], since: string) => {
      const habit = startHabit(
        { id: since, name: since, currency: 'USD' },
        {
          scope: 'category',
          scopeValue: 'dining',
          limitType: 'count',
          limit: 0,
          period,
        },
        since,
      );
      return { habit, periods: replayHabit(habit, history, '2026-03-31') };
    };
    const replays = [
      replay('day', '2026-03-06'),
      replay('day', '2026-03-08'),
      replay('week', '2026-03-02'),
    ];
    expect(activeStreakDays(replays, '2026-03-10')).toBe(4 + 7);
  });
});

describe('meanScore', () => {
  it('averages the last 30 days', () => {
    const scores = Array.from({ length: 40 }, (_, offset) => ({
      date: addDays('2026-03-01', offset),
      value: offset < 25 ? 400 : 600,
    }));
    expect(meanScore(scores, '2026-04-09')).toBe(500);
  });
});
