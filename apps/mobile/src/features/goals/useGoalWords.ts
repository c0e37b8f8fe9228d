import type { GoalRecord } from '@finance-habit/contract';
import { useFormat, useText } from '@/i18n';
import { useToday, useView } from '@/store';

interface GoalWords {
  /** Rounded, in the goal's currency. */
  money: (amount: string) => string;
  /** "$300 of $2,000" */
  figures: string;
  /** One or two sentences on where it stands. */
  standing: string;
  /** Measuring has stopped, so its figures are those of its last day. */
  hasEnded: boolean;
  /** Newer transactions could change its status. */
  lacksData: boolean;
}

export function useGoalWords(goal: GoalRecord): GoalWords {
  const { goals } = useText();
  const format = useFormat();
  const today = useToday();
  const { lines } = goals;
  const { status, type, currency, arrival, gap, shortfall } = goal;
  const asOf = useView('compass')?.date ?? today;
  const isUnsettled = status === 'overdue' && asOf < goal.targetDate;
  const money = (amount: string): string =>
    format.money(amount, { currency, rounded: true, absolute: true });
  const arrives = arrival && lines.arrives(format.day(arrival, 'long'));
  const needs = lines.needs(money(goal.monthlyNeed));

  function sentences(): string[] {
    if (isUnsettled) return [lines.unsettled(format.day(asOf, 'long'))];
    if (status === 'resting') return [lines.resting(currency)];
    if (status === 'measuring') {
      if (type === 'reduce') return [lines.firstWeek];
      return goal.method
        ? [needs, arrives ?? lines.firstPayday]
        : [lines.unlinked];
    }
    if (status !== 'onPace' && status !== 'behind') return [lines[status]];
    if (type === 'reduce')
      return [(status === 'behind' ? lines.over : lines.under)(money(gap))];
    if (status === 'onPace') return [arrives ?? needs];
    const behind =
      Number(shortfall) > 0
        ? lines.shortfall(money(shortfall))
        : lines.behind(money(gap));
    const isInTime = arrival !== null && arrival <= goal.targetDate;
    const catchesUp = isInTime && lines.catchesUp(format.day(arrival, 'long'));
    return [behind, catchesUp || (arrives ?? needs)];
  }

  const figures = type === 'save' ? goals.saved : goals.spent;
  return {
    money,
    figures: figures(money(goal.amount), money(goal.targetAmount)),
    standing: sentences().join(' '),
    hasEnded: status === 'closed' || (goal.targetDate < today && !isUnsettled),
    lacksData: status === 'stale' || isUnsettled,
  };
}
