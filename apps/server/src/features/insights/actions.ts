import type { Day } from '@finance-habit/core/calendar';
import { revise } from '@finance-habit/core/goals';
import { MAX_HABITS, startHabit, withRule } from '@finance-habit/core/habits';
import {
  habitRuleOf,
  takenId,
  takenSteps,
  type Acceptance,
  type Card,
  type CardAction,
  type Step,
  type Taking,
} from '@finance-habit/core/insights';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import { insights } from '../../db/collections/insights';
import type { Draft } from '../../db/draft';
import { found, refusal } from '../../http/refusal';
import type { Wording } from '../../i18n';
import { addGoal } from '../addGoal';

interface Moment {
  today: Day;
  now: Date;
  wording: Wording;
}

/** Accepting twice changes nothing, so a repeated request is safe. */
export function accept(draft: Draft, card: Card, moment: Moment): void {
  if (card.acceptance) return;
  if (!card.action || card.expired)
    throw refusal(409, 'expired', (texts) => texts.insights.expired);
  const done = carryOut(draft, card, card.action, moment);
  draft.put(insights, {
    ...card,
    acceptance: { on: moment.today, state: 'undoable', takings: [], ...done },
    state: card.facts.rule === 'step' ? 'dismissed' : 'read',
    dismissal: null,
    teaches: true,
  });
}

function carryOut(
  draft: Draft,
  card: Card,
  action: CardAction,
  moment: Moment,
): Partial<Acceptance> {
  const { today, now, wording } = moment;
  if (action.type === 'steps')
    return {
      takings: action.steps.map((step, index) =>
        take(draft, takenId(card.id, index), step, moment),
      ),
    };
  if (action.type === 'createGoal') {
    const name = wording.texts.goals.suggestedName(
      action.terms.category,
      wording,
    );
    addGoal(draft, card.id, { ...action.terms, name }, today, now);
    return {};
  }
  const goal = found(card.goal && draft.get(goals, card.goal.id));
  const { targetAmount, targetDate } = goal;
  draft.put(
    goals,
    revise(
      goal,
      action.type === 'retarget' ? action : { closedOn: today },
      today,
    ),
  );
  return { targetBefore: { targetAmount, targetDate } };
}

/** Starts the step's habit, or changes the one that an earlier step started. A habit of the member's own is left alone. */
function take(
  draft: Draft,
  id: string,
  step: Step,
  { today, wording }: Moment,
): Taking {
  const rule = habitRuleOf(step);
  const all = draft.all(habits);
  const habitBefore = all.find(
    ({ scope, scopeValue }) =>
      scope === rule?.scope && scopeValue === rule.scopeValue,
  );
  const isOurs = takenSteps(draft.all(insights)).some(
    (one) => one.id === habitBefore?.id,
  );
  const hasNoRoom = habitBefore ? !isOurs : all.length >= MAX_HABITS;
  if (!rule || !step.subject || hasNoRoom)
    return { habitId: null, endedOn: null };
  const name = wording.texts.steps
    .habitName(step.subject, wording)
    .slice(0, NAME_MAX_LENGTH);
  const habit = habitBefore
    ? withRule(habitBefore, rule, draft.history, today)
    : startHabit({ id, name, currency: draft.currency }, rule, today);
  draft.put(habits, habit);
  return { habitId: habit.id, habitBefore, endedOn: null };
}

/** Puts back what accepting changed. After two weeks a goal or a streak has a life of its own, so that is refused. */
export function undo(draft: Draft, card: Card): void {
  const { action, acceptance } = card;
  if (!action || !acceptance) return;
  if (acceptance.state !== 'undoable')
    throw refusal(409, 'expired', (texts) => texts.insights.tooLateToUndo);
  for (const { habitId, habitBefore } of acceptance.takings) {
    if (!habitId || !draft.get(habits, habitId)) continue;
    if (habitBefore) draft.put(habits, habitBefore);
    else draft.remove(habits, habitId);
  }
  const goal = card.goal && draft.get(goals, card.goal.id);
  const { today } = draft.profile;
  const { targetAmount, targetDate } = acceptance.targetBefore ?? {};
  if (action.type === 'createGoal') draft.remove(goals, card.id);
  else if (goal && action.type === 'closeGoal')
    draft.put(goals, revise(goal, { closedOn: null }, today));
  else if (goal && action.type === 'retarget')
    draft.put(
      goals,
      revise(
        goal,
        action.targetDate ? { targetDate } : { targetAmount },
        today,
      ),
    );
  draft.put(insights, { ...card, acceptance: null });
}

/** Ends one step that was taken, with its habit and its reminder. What it gained stays counted. */
export function endStep(draft: Draft, id: string): void {
  const { cardId, index } = found(
    takenSteps(draft.all(insights)).find((one) => one.id === id),
  );
  const card = found(draft.get(insights, cardId));
  const acceptance = found(card.acceptance);
  const habitId = acceptance.takings[index]?.habitId;
  if (habitId) draft.remove(habits, habitId);
  const takings = acceptance.takings.map((taking, at) =>
    at === index ? { ...taking, endedOn: draft.profile.today } : taking,
  );
  draft.put(insights, { ...card, acceptance: { ...acceptance, takings } });
}
