import type { DayRange } from '@finance-habit/core/calendar';
import type { Effect, Subject } from '@finance-habit/core/insights';
import type { Category } from '@finance-habit/core/ledger';
import { listOf, type Voice } from '../advice';
import type { Wording } from '../wording';

export function noun(category: Category, say: Wording): string {
  return say.category(category).toLowerCase();
}

export function where({ category, merchant }: Subject, say: Wording): string {
  return `en ${merchant?.name ?? (category === 'cash' ? 'retiradas de efectivo' : noun(category, say))}`;
}

/** "1 de mayo al 3 de junio", to follow "del". */
export function span({ from, to }: DayRange, say: Wording): string {
  return `${say.day(from)} al ${say.day(to)}`;
}

export function duration(days: number): string {
  if (days >= 14) return `${Math.round(days / 7)} semanas`;
  return `${days} ${days === 1 ? 'día' : 'días'}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function share({ percent, goalName }: Effect, needs: string): string {
  return `${percent >= 100 ? 'todo' : `el ${percent} % de`} lo que ${goalName} ${needs}`;
}

export function gain(
  doing: string,
  say: Voice,
  needs: string = 'necesita al mes',
): string {
  const parts = say.effects.map((effect) =>
    effect.days
      ? `adelanta ${effect.goalName} ${duration(effect.days)}`
      : `cubre ${share(effect, needs)}`,
  );
  return parts.length > 0 ? `${doing} ${listOf(parts, say)}.` : '';
}

export function loss(
  what: string,
  say: Voice,
  needs: string = 'necesita al mes',
): string {
  const parts = say.effects.map((effect) =>
    effect.days
      ? `retrasa ${effect.goalName} ${duration(effect.days)}`
      : `supone ${share(effect, needs)}`,
  );
  return parts.length > 0 ? `${what} ${listOf(parts, say)}.` : '';
}
