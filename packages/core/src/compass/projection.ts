import { addDays, eachDay, monthOf, monthRange, type Day } from '../calendar';
import { roundMoney, type Money } from '../money';
import { paceOf } from './pace';
import type { RatedReading } from './reading';

export interface ProjectedDay {
  date: Day;
  likely: Money;
  low: Money;
  high: Money;
}

/** The outlook spread over the days left: bills on their dates, the rest evenly, less `saving`. */
export function projectionOf(
  { day, spent, outlook }: RatedReading,
  saving: number = 0,
): ProjectedDay[] {
  const to = monthRange(monthOf(day)).to;
  const days = eachDay({ from: addDays(day, 1), to });
  return days.map((date, index) => {
    const share = (index + 1) / days.length;
    const likely = outlook.due.reduce(
      (sum, due) => (due.date <= date ? sum + due.amount : sum),
      spent + (outlook.everydayLeft - saving) * share,
    );
    const edge = (end: Money): Money =>
      roundMoney(Math.max(spent, likely + (end - outlook.forecast) * share));
    return {
      date,
      likely: roundMoney(likely),
      low: edge(outlook.low),
      high: edge(outlook.high),
    };
  });
}

/** The day from which the dial would stay on track to the month's end, if there is one. */
export function backOnTrackOn(
  reading: RatedReading,
  saving: number = 0,
): Day | null {
  let first: Day | null = null;
  for (const { date, likely } of projectionOf(reading, saving)) {
    const isOnTrack = paceOf(likely, reading.usual, date)?.state === 'on_track';
    first = isOnTrack ? (first ?? date) : null;
  }
  return first;
}
