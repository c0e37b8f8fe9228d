import type { InMinorUnits, ScenarioBasis } from '@finance-habit/contract';
import { earlierDay, type Day } from '@finance-habit/core/calendar';
import { carriedTo, compassReader, isRated } from '@finance-habit/core/compass';
import { isOpen, standingsOf } from '@finance-habit/core/goals';
import { omittedSpendingIds } from '@finance-habit/core/ledger';
import { ZERO } from '@finance-habit/core/money';
import { baselineOn, stillToComeIn } from '@finance-habit/core/scenarios';
import { goals } from '../../db/collections/goals';
import { billChoicesOf } from '../../db/collections/series';
import type { Member } from '../../db/member';

/** Null until there is a typical month to change. */
export function basisOf(
  member: Member,
  today: Day,
): InMinorUnits<ScenarioBasis> | null {
  const { history, currency } = member;
  const day = history.asOf && earlierDay(history.asOf, today);
  const baseline = day && baselineOn(history, day);
  if (!baseline) return null;
  const days = { from: day, to: day };
  const reading = compassReader(history, days, billChoicesOf(member))(day);
  const carried = carriedTo(today, reading);
  const stillToCome =
    carried && isRated(reading) && stillToComeIn(reading, carried);
  return {
    ...baseline,
    targets: baseline.targets.map((target) => ({
      ...target,
      stillToCome: stillToCome ? stillToCome(target) : ZERO,
    })),
    currency,
    omittedIds: omittedSpendingIds(history),
    underWay: carried && { ...carried, forecast: carried.outlook.forecast },
    goals: standingsOf(member.all(goals), history, today)
      .filter(isOpen)
      .map((standing) => ({ ...standing.goal, ...standing })),
  };
}
