import {
  addDays,
  daysBetween,
  earlierDay,
  laterDay,
  type Day,
} from '../calendar';
import { clamp, money, roundMoney, type Money } from '../money';
import { durationOf } from './goal';
import type { Standing } from './standing';
import { neededOn } from './pace';
import { goalDayOn } from './timeline';

const MOST_POINTS = 90;
/** How far past the deadline a late arrival is drawn, as a share of the goal's length. */
const OVERRUN = 0.5;

export interface ChartPoint {
  date: Day;
  /** Null after the last day with data. */
  amount: Money | null;
  /** Null after the deadline. */
  needed: Money | null;
  /** At the recent saving rate, from the last day with data until the arrival. */
  projected: Money | null;
}

/** Evenly spaced days from the goal's start, one of which is the last day with data. */
export function goalChart(standing: Standing): ChartPoint[] {
  const { goal, timeline, arrival } = standing;
  const known = timeline[timeline.length - 1]?.date ?? goal.startDate;
  const furthest = addDays(
    goal.targetDate,
    Math.round(durationOf(goal) * OVERRUN),
  );
  const end = laterDay(goal.targetDate, earlierDay(arrival ?? known, furthest));
  const step = Math.max(
    1,
    Math.ceil(daysBetween(goal.startDate, end) / MOST_POINTS),
  );
  const first = -Math.ceil(daysBetween(goal.startDate, known) / step);
  const last = Math.ceil(daysBetween(known, end) / step);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const stepped = addDays(known, (first + index) * step);
    const date = earlierDay(laterDay(stepped, goal.startDate), end);
    const amount = goalDayOn(timeline, date)?.amount;
    const isWithinStep = (day: Day): boolean => daysBetween(day, date) < step;
    return {
      date,
      amount: amount === undefined ? null : money(Math.max(0, amount)),
      needed: isWithinStep(goal.targetDate) ? neededOn(goal, date) : null,
      projected:
        arrival && date >= known && isWithinStep(arrival)
          ? projectedOn(
              standing,
              daysBetween(known, date) /
                Math.max(1, daysBetween(known, arrival)),
            )
          : null,
    };
  });
}

function projectedOn(
  { goal, amount, remaining }: Standing,
  share: number,
): Money {
  return roundMoney(clamp(amount + remaining * share, 0, goal.targetAmount));
}
