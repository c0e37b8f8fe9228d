import { daysBetween, type Day } from '../calendar';
import { isOpen, type Standing } from '../goals';
import type { Habit } from '../habits';
import { CARD_LIFE_DAYS, stepsOf, type Acceptance, type Card } from './card';
import { isRefused } from './learning';
import { takenSteps } from './plan/commitment';
import { stepId } from './plan/step';
import { termsKey } from './rules/plan';

/** What a card may speak of, as it is now. */
export interface Present {
  standings: readonly Standing[];
  habits: readonly Habit[];
  accountIds: readonly string[];
  today: Day;
}

/** Keeps cards true to the member's goals, habits and accounts. A card goes with an account that it drew on. */
export function keptUp(stored: readonly Card[], present: Present): Card[] {
  const cards = stored
    .filter((card) => isLinked(card, present) && !isSuperseded(card, present))
    .flatMap((card) => withGoal(card, present))
    .map((card) => patched(card, { acceptance: acceptanceOf(card, present) }));
  const running = takenSteps(cards).filter(({ isRunning }) => isRunning);
  const refused = cards.filter(
    (card) => card.facts.rule === 'step' && isRefused(card),
  );
  return cards.map((card) => {
    const answered = (): string[] =>
      [
        ...running
          .filter(({ acceptedOn }) => acceptedOn >= card.date)
          .map(({ step }) => step),
        ...refused.filter(({ date }) => date >= card.date).flatMap(stepsOf),
      ].map(stepId);
    const expired =
      !card.acceptance &&
      card.action !== null &&
      (daysBetween(card.date, present.today) >= CARD_LIFE_DAYS ||
        !fitsGoal(card, present) ||
        stepsOf(card).some((step) => answered().includes(stepId(step))));
    return patched(card, { expired });
  });
}

/** The same object when nothing differs, so that a write need not compare every old card with its stored self. */
function patched<Value extends object>(
  value: Value,
  changes: Partial<Value>,
): Value {
  const isSame = (one: unknown, other: unknown): boolean =>
    Array.isArray(one) && Array.isArray(other)
      ? one.length === other.length &&
        one.every((item, index) => item === other[index])
      : one === other;
  const keys = Object.keys(changes) as (keyof Value)[];
  return keys.every((key) => isSame(value[key], changes[key]))
    ? value
    : { ...value, ...changes };
}

function isLinked({ accountIds }: Card, present: Present): boolean {
  return (
    present.accountIds.length > 0 &&
    accountIds.every((id) => present.accountIds.includes(id))
  );
}

/** An unanswered plan gives way to the one for its goal's new terms. */
function isSuperseded(card: Card, present: Present): boolean {
  const goal = card.facts.rule === 'plan' && standingFor(card, present)?.goal;
  return (
    !!goal &&
    !card.acceptance &&
    !card.dismissal &&
    card.occasion !== termsKey(goal)
  );
}

function standingFor(
  { goal }: Card,
  { standings }: Present,
): Standing | undefined {
  return standings.find((one) => one.goal.id === goal?.id);
}

/** A goal's own card goes with it, unless its dismissal still teaches. Other news only loses its link. */
function withGoal(card: Card, present: Present): Card[] {
  const effects = card.effects.flatMap((effect) => {
    const owner = present.standings.find(
      ({ goal }) => goal.id === effect.goalId,
    );
    return owner ? patched(effect, { goalName: owner.goal.name }) : [];
  });
  const name = standingFor(card, present)?.goal.name;
  if (!card.goal || name)
    return [
      patched(card, {
        effects,
        goal: card.goal && patched(card.goal, { name }),
      }),
    ];
  if (card.kind === 'goal') return card.dismissal ? [card] : [];
  return [{ ...card, effects, goal: null, action: null, acceptance: null }];
}

function isUnderWay(standing: Standing): boolean {
  return isOpen(standing) || standing.status === 'stale';
}

function fitsGoal(card: Card, present: Present): boolean {
  const standing = standingFor(card, present);
  if (!standing) return true;
  if (card.action?.type === 'closeGoal') return standing.status === 'achieved';
  const isOutdated =
    card.facts.rule === 'plan' && card.occasion !== termsKey(standing.goal);
  return isUnderWay(standing) && !isOutdated;
}

/** Null once the member has undone it by other means while the offer would still stand. */
function acceptanceOf(card: Card, present: Present): Acceptance | null {
  const { action, acceptance } = card;
  if (!action || !acceptance) return null;
  const { today, habits, standings } = present;
  const standing = standingFor(card, present);
  const goal = standing?.goal;
  const takings = acceptance.takings.map((taking, index) => {
    const until = stepsOf(card)[index]?.until ?? today;
    const isDeleted =
      taking.habitId !== null &&
      !habits.some(({ id }) => id === taking.habitId);
    const end = until < today ? until : isDeleted ? today : null;
    return patched(taking, { endedOn: taking.endedOn ?? end });
  });
  const stands = {
    steps: takings.some(({ endedOn }) => endedOn === null),
    createGoal: standings.some((one) => one.goal.id === card.id),
    closeGoal: !!goal?.closedOn,
    retarget:
      action.type === 'retarget' &&
      (action.targetDate ?? goal?.targetDate) === goal?.targetDate &&
      (action.targetAmount ?? goal?.targetAmount) === goal?.targetAmount,
  }[action.type];
  const isRecent = daysBetween(acceptance.on, today) < CARD_LIFE_DAYS;
  if (!stands && isRecent && !stepsOf(card)[0]?.until) return null;
  const isPaused =
    action.type === 'steps' && !!standing && !isUnderWay(standing);
  const state =
    !stands || isPaused ? 'over' : isRecent ? 'undoable' : 'settled';
  return patched(acceptance, { takings, state });
}
