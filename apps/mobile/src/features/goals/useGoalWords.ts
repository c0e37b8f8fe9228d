import type { GoalRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import { useFormat, useText } from '@/i18n';
import { useToday, useView } from '@/store';

interface GoalWords {
  /** Rounded, in the goal's currency. */
  money: (amount: string) => string;
  /** "$300 of $2,000" */
  figures: string;
  /** A goal that was reached still looks it once it is closed. */
  status: GoalRecord['status'];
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
  const { status, type, currency, arrival, reachedOn, gap, shortfall } = goal;
  const compass = useView('compass');
  const asOf = compass?.date ?? today;
  const isUnsettled = status === 'overdue' && asOf < goal.targetDate;
  const money = (amount: string): string =>
    format.money(amount, { currency, rounded: true, absolute: true });
  const arrives =
    arrival && lines.arrives(format.month(monthOf(arrival), 'full'));
  const needs = lines.needs(money(goal.monthlyNeed));

  function sentences(): string[] {
    if (isUnsettled) return [lines.unsettled(format.day(asOf, 'long'))];
    if (reachedOn) return [lines.reached(format.day(reachedOn, 'long'))];
    if (status === 'resting') return [lines.resting(currency)];
    if (status === 'measuring') {
      if (type === 'reduce') return [lines.firstWeek];
      if (!compass) return [lines.unlinked];
      // Until the server has measured a goal set offline, it needs nothing.
      if (Number(goal.monthlyNeed) === 0) return [lines.unsent];
      return [needs, arrives ?? lines.firstPayday];
    }
    if (status === 'achieved') return [];
    if (status !== 'onPace' && status !== 'behind') return [lines[status]];
    if (type === 'reduce')
      return [(status === 'behind' ? lines.over : lines.under)(money(gap))];
    if (status === 'onPace') return [arrives ?? needs];
    const behind =
      Number(shortfall) > 0
        ? lines.shortfall(money(shortfall))
        : lines.behind(money(gap));
    return [behind, arrives ?? needs];
  }

  const figures = type === 'save' ? goals.saved : goals.spent;
  return {
    money,
    figures: figures(money(goal.amount), money(goal.targetAmount)),
    status: reachedOn && status === 'closed' ? 'achieved' : status,
    standing: sentences().join(' '),
    hasEnded: status === 'closed' || (goal.targetDate < today && !isUnsettled),
    lacksData: status === 'stale' || isUnsettled,
  };
}
