import { addDays, earlierDay } from '../../calendar';
import { isOpen } from '../../goals';
import { stepsOf } from '../card';
import { isRefused } from '../learning';
import { hasOwnGoal, perScene, type Scene } from '../scene';
import { overlap } from '../subject';
import { spendingBefore } from './cuts';
import type { Plan } from './plan';
import { reducePlan } from './reducePlan';
import { savePlan } from './savePlan';
import { isStanding, stepId } from './step';

/** Each open goal's plan, by id. A goal has none until there is a full month to go by. */
export const plansOf = perScene((scene): Map<string, Plan> => {
  const plans = new Map<string, Plan>();
  const running = scene.commitments.filter(
    ({ isRunning, step }) => isRunning && isStanding(step) && step.monthly > 0,
  );
  // A reduce goal owns its category, whatever a save goal took there before.
  const counted = running.filter(({ goalId, step }) => {
    const goal = scene.standings.find((one) => one.goal.id === goalId)?.goal;
    return (
      goal &&
      (goal.category ||
        !step.subject ||
        !hasOwnGoal(scene, step.subject.category))
    );
  });
  const claimed = counted.map(({ step }) => step);
  for (const standing of scene.standings.filter(isOpen)) {
    const { goal } = standing;
    const own = counted.filter(({ goalId }) => goalId === goal.id);
    const basisDay = own
      .map((one) => one.acceptedOn)
      .reduce(earlierDay, addDays(scene.day, 1));
    const spending = spendingBefore(scene, addDays(scene.day, 1));
    if (!spending) break;
    const swapped = swappedOut(scene, goal.id);
    const plan = (goal.category ? reducePlan : savePlan)(scene, {
      standing,
      spending,
      basisDay,
      taken: own.map((commitment) => ({
        step: commitment.step,
        rows: [],
        commitment,
      })),
      isFree: (step) =>
        !swapped.has(stepId(step)) &&
        !claimed.some(({ subject }) => overlap(subject, step.subject)),
    });
    claimed.push(...plan.steps.map(({ step }) => step));
    plans.set(goal.id, { ...plan, standing });
  }
  return plans;
});

function swappedOut({ cards }: Scene, goalId: string): Set<string> {
  return new Set(
    cards
      .filter(
        (card) =>
          card.facts.rule === 'step' &&
          card.goal?.id === goalId &&
          isRefused(card),
      )
      .flatMap(stepsOf)
      .map(stepId),
  );
}
