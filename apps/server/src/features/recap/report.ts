import type { InMinorUnits, RecapRecord } from '@finance-habit/contract';
import { monthOf, monthRange } from '@finance-habit/core/calendar';
import { flowsOf, isSpending } from '@finance-habit/core/ledger';
import { money } from '@finance-habit/core/money';
import { openQuestion } from '../../db/collections/checkUp';
import { compass } from '../../db/collections/compass';
import { goalProgress } from '../../db/collections/goals';
import { habitStandings } from '../../db/collections/habits';
import type { StoredRecap } from '../../db/collections/updates';
import type { Member } from '../../db/member';
import type { Wording } from '../../i18n';
import { finishedMonthOf } from './finishedMonth';

const MOST_UNUSUAL = 3;
/** Of a usual month. A smaller charge keeps its flag, and is not worth a line. */
const LEAST_UNUSUAL_SHARE = 0.02;

export function recapReport(
  member: Member,
  { id, uploadIds, rowIds, before }: StoredRecap,
  wording: Wording,
): InMinorUnits<RecapRecord> {
  const { history } = member;
  const isNew = new Set(rowIds);
  const rows = member.ledger.rows.filter((row) => isNew.has(row.id));
  const inCurrency = rows.filter((row) => row.currency === history.currency);
  const [first, last] = [rows[0], rows.at(-1)];
  const month = monthOf(before.asOf);
  const isSameMonth = history.asOf !== null && monthOf(history.asOf) === month;
  const asked = member.view(openQuestion)?.transactionIds ?? [];
  const least = (member.view(compass)?.average ?? 0) * LEAST_UNUSUAL_SHARE;
  return {
    id,
    uploadIds,
    arrived: {
      ...flowsOf(inCurrency),
      transactionIds: rows.map((row) => row.id),
      range: first && last ? { from: first.date, to: last.date } : null,
    },
    finishedMonth: finishedMonthOf(member, before.lastFullMonth, wording),
    earlier: isSameMonth
      ? {
          asOf: before.asOf,
          spent: history.spentIn({ ...monthRange(month), to: before.asOf }),
        }
      : null,
    goals: before.goals.flatMap((goal) => {
      const now = member.get(goalProgress, goal.id);
      return now
        ? { id: goal.id, change: money(now.amount - goal.amount) }
        : [];
    }),
    habits: before.habits.flatMap((habit) => {
      const now = member.get(habitStandings, habit.id);
      return now
        ? { id: habit.id, change: now.currentStreak - habit.streak }
        : [];
    }),
    unusualIds: inCurrency
      .filter(
        (row) => row.unusual && isSpending(row) && !asked.includes(row.id),
      )
      .filter((row) => row.amount >= least)
      .sort((a, b) => b.amount - a.amount)
      .slice(0, MOST_UNUSUAL)
      .map((row) => row.id),
  };
}
