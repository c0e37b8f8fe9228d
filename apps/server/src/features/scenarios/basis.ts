import type { InMinorUnits, ScenarioBasis } from '@finance-habit/contract';
import { monthOf, type Day } from '@finance-habit/core/calendar';
import { compassReader, isRated } from '@finance-habit/core/compass';
import { isOpen, standingsOf } from '@finance-habit/core/goals';
import { isFresh, omittedSpendingIds } from '@finance-habit/core/ledger';
import { baselineOn } from '@finance-habit/core/scenarios';
import { goals } from '../../db/collections/goals';
import { billChoicesOf } from '../../db/collections/series';
import type { Member } from '../../db/member';

/** Null until there is a typical month to change. */
export function basisOf(
  member: Member,
  today: Day,
): InMinorUnits<ScenarioBasis> | null {
  const { history, currency } = member;
  const day = history.asOf;
  const baseline = day && baselineOn(history, day);
  if (!baseline) return null;
  const days = { from: day, to: day };
  const reading = compassReader(history, days, billChoicesOf(member))(day);
  return {
    ...baseline,
    currency,
    omittedIds: omittedSpendingIds(history),
    underWay:
      isRated(reading) && isFresh(day, today) && monthOf(day) === monthOf(today)
        ? { ...reading, forecast: reading.outlook.forecast }
        : null,
    goals: standingsOf(member.all(goals), history, today)
      .filter(isOpen)
      .map((standing) => ({ ...standing.goal, ...standing })),
  };
}
