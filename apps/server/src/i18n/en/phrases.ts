import type { DayRange } from '@finance-habit/core/calendar';
import type { Effect, Subject } from '@finance-habit/core/insights';
import type { Category } from '@finance-habit/core/ledger';
import { listOf, type Voice } from '../advice';
import type { Wording } from '../wording';

export function noun(category: Category, say: Wording): string {
  return say.category(category).toLowerCase();
}

/** "at Copper Kettle", "on dining" or "in cash" */
export function where({ category, merchant }: Subject, say: Wording): string {
  if (merchant) return `at ${merchant.name}`;
  return category === 'cash'
    ? 'in cash withdrawals'
    : `on ${noun(category, say)}`;
}

export function span({ from, to }: DayRange, say: Wording): string {
  return `${say.day(from)} to ${say.day(to)}`;
}

export function duration(days: number): string {
  if (days >= 14) return `${Math.round(days / 7)} weeks`;
  return `${days} ${days === 1 ? 'day' : 'days'}`;
}

function share({ percent, goalName }: Effect, needs: string): string {
  return `${percent >= 100 ? 'all' : `${percent}% of`} ${percent >= 100 ? 'that' : 'what'} ${goalName} ${needs}`;
}

/** "{doing} brings Lisbon 7 weeks closer." Empty without a save goal. */
export function gain(
  doing: string,
  say: Voice,
  needs: string = 'needs each month',
): string {
  const parts = say.effects.map((effect) =>
    effect.days
      ? `brings ${effect.goalName} ${duration(effect.days)} closer`
      : `covers ${share(effect, needs)}`,
  );
  return parts.length > 0 ? `${doing} ${listOf(parts, say)}.` : '';
}

/** "{what} puts Lisbon back 3 weeks." */
export function loss(
  what: string,
  say: Voice,
  needs: string = 'needs each month',
): string {
  const parts = say.effects.map((effect) =>
    effect.days
      ? `puts ${effect.goalName} back about ${duration(effect.days)}`
      : `is as much as ${share(effect, needs)}`,
  );
  return parts.length > 0 ? `${what} ${listOf(parts, say)}.` : '';
}
