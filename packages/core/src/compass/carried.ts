import {
  addDays,
  dayNumber,
  dayOfMonth,
  daysBetween,
  daysInMonth,
  monthOf,
  monthRange,
  type Day,
} from '../calendar';
import { isFresh } from '../ledger';
import { money, roundMoney, sumMoney, total, ZERO } from '../money';
import { stillDue } from '../recurring';
import { paceOf } from './pace';
import { isRated, type RatedReading, type Reading } from './reading';
import { usualDay } from './remainder';
import { AVERAGED_MONTHS } from './usualMonth';

/**
 * The reading carried on to `today`, as if the days without data were usual ones and their bills were paid.
 * An estimate: it sets the daily figure, and never a state, a score or a notice. Null once the data is stale.
 */
export function carriedTo(today: Day, reading: Reading): RatedReading | null {
  if (!isRated(reading) || !isFresh(reading.day, today)) return null;
  if (today <= reading.day) return reading;
  const start =
    monthOf(today) === monthOf(reading.day) ? reading : eveOf(today, reading);
  const { outlook, usual } = start;
  const daysLeft = daysBetween(start.day, monthRange(monthOf(today)).to);
  const everyday = roundMoney(
    (outlook.everydayLeft * daysBetween(start.day, today)) / daysLeft,
  );
  const due = outlook.due.filter(({ date }) => date > today);
  const spent = money(start.spent + everyday + outlook.billsDue - total(due));
  const pace = paceOf(spent, usual, today);
  return (
    pace && {
      ...start,
      day: today,
      spent,
      pace,
      outlook: {
        ...outlook,
        due,
        billsDue: total(due),
        everydayLeft: money(outlook.everydayLeft - everyday),
      },
    }
  );
}

/** The eve of a month that has no data yet. The forecast of the month before stands in for its total. */
function eveOf(today: Day, reading: RatedReading): RatedReading {
  const { day, known, outlook } = reading;
  const month = monthRange(monthOf(today));
  const earlier = reading.usual.months.slice(1 - AVERAGED_MONTHS);
  const months = [...earlier, monthOf(day)];
  const spent = sumMoney([
    ...earlier.map((one) => known.spentIn(monthRange(one))),
    outlook.forecast,
  ]);
  const due = stillDue(outlook.bills, day, month.to).filter(
    ({ date }) => date >= month.from,
  );
  const everydayLeft = roundMoney(
    usualDay(outlook.past, dayNumber(day)) * daysInMonth(monthOf(today)),
  );
  const forecast = money(total(due) + everydayLeft);
  return {
    ...reading,
    day: addDays(today, -dayOfMonth(today)),
    spent: ZERO,
    usual: {
      spent,
      times: 1,
      over: months.length,
      average: roundMoney(spent / months.length),
      months,
      early: months.length < AVERAGED_MONTHS,
    },
    outlook: {
      ...outlook,
      forecast,
      low: forecast,
      high: forecast,
      billsDue: total(due),
      everydayLeft,
      due,
    },
  };
}
