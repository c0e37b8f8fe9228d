import { daysBetween, monthRange, type Day } from '../../calendar';
import {
  booksOf,
  categoryOutlook,
  decidingMonth,
  savingsMoves,
  suggestedDate,
  type Goal,
} from '../../goals';
import { within, type Transaction } from '../../ledger';
import { total, ZERO } from '../../money';
import type { Finding, Rule } from '../finding';
import { spendingBefore } from '../plan/cuts';
import { offerOf, stepsToTake } from '../plan/plan';
import { plansOf } from '../plan/plans';
import { isRecent, lastSaid, openGoals, worthOf, type Scene } from '../scene';

export function termsKey({ targetAmount, targetDate }: Goal): string {
  return `${targetAmount} ${targetDate}`;
}

/** What a save goal is made of: moves to savings, and for what is left over, the money that came in. */
export function savingEvidence(
  { history, day }: Scene,
  goal: Goal,
  from: Day = goal.startDate,
): Transaction[] {
  const range = { from, to: day };
  const received = within(history.transactions, range).filter(
    (row) => row.amount < 0 && !row.isTransfer,
  );
  const moves = savingsMoves(history, range);
  return goal.method === 'savings' && moves.length > 0
    ? moves
    : [...moves, ...received];
}

/** A goal's plan, once for each target and date that it is given. */
export const plan: Rule = {
  kind: 'goal',
  find: (scene) =>
    [...openGoals(scene, 'save'), ...openGoals(scene, 'reduce')].flatMap(
      ({ goal }) => {
        const [topic, occasion] = [`plan ${goal.id}`, termsKey(goal)];
        const own =
          lastSaid(scene, topic)?.occasion !== occasion &&
          plansOf(scene).get(goal.id);
        const range = own && spendingBefore(scene, scene.today)?.range;
        if (!own || !range) return [];
        const { standing: _standing, steps, ...figures } = own;
        const cited = stepsToTake(own).flatMap(({ rows }) => rows);
        const all = goal.category
          ? booksOf(scene.history).spendingOn(goal.category, range)
          : savingEvidence(scene, goal, range.from);
        return {
          facts: {
            rule: 'plan',
            ...figures,
            steps: steps.map(({ step }) => step),
          },
          topic,
          occasion,
          worth: 1,
          goal,
          subject: goal.category && { category: goal.category, merchant: null },
          rows: cited.length > 0 ? cited : all,
          action: offerOf(own),
        };
      },
    ),
};

export const reached: Rule = {
  kind: 'goal',
  find: (scene) =>
    scene.standings.flatMap(
      ({ goal, status, reachedOn: on, timeline }): Finding[] => {
        if (status !== 'achieved' || !on || !isRecent(scene, on)) return [];
        const { category, targetAmount: target, targetDate } = goal;
        const common = {
          topic: `reached ${goal.id}`,
          occasion: String(target),
          worth: 1,
          goal,
        };
        if (category) {
          const rows = booksOf(scene.history).spendingOn(
            category,
            monthRange(decidingMonth(targetDate)),
          );
          const figures = {
            category,
            spent: total(rows),
            baseline: goal.baseline ?? ZERO,
          };
          const facts = {
            rule: 'reached',
            type: 'reduce',
            on,
            target,
            ...figures,
          } as const;
          return [
            { ...common, facts, rows, subject: { category, merchant: null } },
          ];
        }
        const figures = {
          putAway: timeline.at(-1)?.putAway ?? ZERO,
          daysEarly: daysBetween(on, targetDate),
        };
        return [
          {
            ...common,
            facts: { rule: 'reached', type: 'save', on, target, ...figures },
            rows: savingEvidence({ ...scene, day: on }, goal),
            action: { type: 'closeGoal' },
          },
        ];
      },
    ),
};

const SUGGESTION_REST_DAYS = 180;

/** For a member without goals: an everyday category, at a level that they have managed. */
export const suggestion: Rule = {
  kind: 'goal',
  restDays: SUGGESTION_REST_DAYS,
  quietDays: 42,
  find(scene) {
    const { history, today, standings, cards } = scene;
    // The first day belongs to the check-up and the goal form.
    if (standings.length > 0 || !cards.some(({ date }) => date < today))
      return [];
    const last = lastSaid(scene, 'suggestion');
    if (last && daysBetween(last.date, today) < SUGGESTION_REST_DAYS) return [];
    return (spendingBefore(scene, today)?.categories ?? [])
      .filter(({ subject }) => subject.category !== 'groceries')
      .flatMap(({ subject, rows }): Finding[] => {
        const outlook = categoryOutlook(history, subject.category, today);
        if (!outlook) return [];
        const { category, baseline, suggestedTarget: target } = outlook;
        const targetDate = suggestedDate('reduce', today);
        return [
          {
            facts: { rule: 'suggestion', category, baseline, target },
            topic: 'suggestion',
            occasion: category,
            worth: 0.45 + worthOf(scene, baseline - target) / 2,
            subject,
            rows,
            action: {
              type: 'createGoal',
              terms: {
                type: 'reduce',
                category,
                targetAmount: target,
                targetDate,
              },
            },
          },
        ];
      });
  },
};
