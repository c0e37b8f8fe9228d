import { daysBetween, monthRange, type DayRange } from '../../calendar';
import {
  committedBy,
  monthsLeftOver,
  monthsSpentOn,
  reducingRealism,
  savingRealism,
  savingRows,
  targetNear,
  type MonthTotal,
} from '../../goals';
import { checkIn } from '../action';
import { coachedCategory } from '../goalEvidence';
import { leversOf } from '../levers';
import type { Finding, GoalRule } from '../rule';
import type { Scene } from '../scene';

const NEW_GOAL_DAYS = 14;

type Found = Omit<
  Finding<'realityCheck'>,
  'subject' | 'weight' | 'observations'
>;

/** A new or edited goal asks for more than any recent month gave. */
export const realityCheck: GoalRule<'realityCheck'> = {
  name: 'realityCheck',
  goalTypes: ['save', 'reduce'],
  cooldownDays: 0,
  about: 'goal',
  find(scene) {
    const { goal, monthlyNeed } = scene.standing;
    if (daysBetween(goal.revisedOn, scene.today) >= NEW_GOAL_DAYS) return [];
    const found = goal.type === 'save' ? checkSaving(scene) : checkCut(scene);
    if (!found) return [];
    return [
      {
        ...found,
        subject: null,
        occasion: String(goal.revision),
        weight: monthlyNeed,
        observations: found.evidence.length,
      },
    ];
  },
};

function rowsOf<Row>(
  months: readonly MonthTotal[],
  read: (range: DayRange) => Row[],
): Row[] {
  return months.flatMap(({ month }) => read(monthRange(month)));
}

function checkSaving(scene: Scene): Found | null {
  const { history, books, today, standing, standings } = scene;
  const { goal, remaining } = standing;
  const months = monthsLeftOver(history, today);
  const committed = committedBy(
    standings.filter((other) => other.goal.createdAt < goal.createdAt),
  );
  const realism = savingRealism(
    { remaining, targetDate: goal.targetDate, committed },
    months.map(({ amount }) => amount),
    today,
  );
  if (realism?.verdict !== 'beyond') return null;
  const { needed, usual, best, feasibleDate } = realism;
  return {
    facts: {
      rule: 'realityCheck',
      type: 'save',
      needed,
      usual,
      best,
      months: months.length,
      sharesLeftOver: committed > 0,
    },
    evidence: rowsOf(months, (range) => savingRows(books, 'leftOver', range)),
    action: feasibleDate
      ? { type: 'retarget', targetDate: feasibleDate }
      : (leversOf(scene)[0]?.action ?? checkIn(today)),
  };
}

function checkCut(scene: Scene): Found | null {
  const { targetAmount: target, baseline } = scene.standing.goal;
  const category = coachedCategory(scene);
  if (!category || baseline === null) return null;
  const months = monthsSpentOn(scene.history, category, scene.today);
  const realism = reducingRealism(
    { target, baseline },
    months.map(({ amount }) => amount),
  );
  if (realism?.verdict !== 'beyond') return null;
  const { best } = realism;
  const gentler = targetNear(best, baseline, scene.history.currency);
  if (gentler <= target) return null;
  return {
    facts: {
      rule: 'realityCheck',
      type: 'reduce',
      category,
      target,
      usual: baseline,
      best,
      months: months.length,
    },
    evidence: rowsOf(months, (range) =>
      scene.books.spendingOn(category, range),
    ),
    action: { type: 'retarget', targetAmount: gentler },
  };
}
