import type { Day } from '@finance-habit/core/calendar';
import { revise } from '@finance-habit/core/goals';
import { startHabit, withRule } from '@finance-habit/core/habits';
import {
  commitTo,
  dueDay,
  habitRuleOf,
  type Acceptance,
  type AdviceAction,
  type GoalCard,
  type HabitAction,
} from '@finance-habit/core/insights';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import {
  commitments,
  insights,
  reminders,
} from '../../db/collections/insights';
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
export function accept(
  draft: Draft,
  card: GoalCard,
  moment: Moment,
  wasSought?: boolean,
): void {
  if (card.acceptance) return;
  if (!card.action || card.expired) {
    throw refusal(409, 'expired', (texts) => texts.insights.expired);
  }
  const before = carryOut(draft, card, card.action, moment);
  const acceptance = { on: moment.today, wasSought, ...before };
  draft.put(insights, {
    ...card,
    acceptance,
    state: 'read',
    dismissal: null,
    teaches: true,
  });
  const commitment = commitTo(
    card,
    draft.history,
    moment.today,
    draft.all(commitments),
  );
  if (commitment) draft.put(commitments, commitment);
}

function carryOut(
  draft: Draft,
  card: GoalCard,
  action: AdviceAction,
  moment: Moment,
): Omit<Acceptance, 'on'> {
  const { today, now, wording } = moment;
  if (action.type === 'habit') return setHabit(draft, card, action, moment);
  if (action.type === 'createGoal') {
    const name = wording.texts.goals.suggestedName(
      action.terms.category,
      wording,
    );
    addGoal(draft, card.id, { ...action.terms, name }, today, now);
    return { recordId: card.id };
  }
  const goal = found(card.goal && draft.get(goals, card.goal.id));
  const { targetAmount, targetDate } = goal;
  switch (action.type) {
    case 'reminder': {
      const { purpose, amount, merchantName } = action;
      const due = dueDay(action, today);
      draft.put(reminders, {
        id: card.id,
        goalId: goal.id,
        goalName: goal.name,
        purpose,
        due,
        amount,
        merchantName,
      });
      return {};
    }
    case 'retarget':
      draft.put(goals, revise(goal, action, today));
      return { targetBefore: { targetAmount, targetDate } };
    case 'closeGoal':
      draft.put(goals, revise(goal, { closedOn: today }, today));
      return {};
  }
}

/** A gentler step changes the habit that earlier advice started, and adds no second one. */
function setHabit(
  draft: Draft,
  card: GoalCard,
  action: HabitAction,
  { today, wording }: Moment,
): Omit<Acceptance, 'on'> {
  const rule = habitRuleOf(action);
  const habitBefore = draft
    .all(habits)
    .find(
      (habit) =>
        habit.scope === rule.scope &&
        habit.scopeValue === rule.scopeValue &&
        draft.get(insights, habit.id),
    );
  const name = wording.texts.insights
    .habitName(action.subject, wording)
    .slice(0, NAME_MAX_LENGTH);
  const habit = habitBefore
    ? withRule(habitBefore, rule, draft.history, today)
    : startHabit({ id: card.id, name, currency: card.currency }, rule, today);
  draft.put(habits, habit);
  return { recordId: habit.id, habitBefore };
}

/** Puts back what accepting changed, except where the member has changed it again since. */
export function undo(draft: Draft, card: GoalCard): void {
  const { action, acceptance } = card;
  if (!action || !acceptance) return;
  const { recordId = '', habitBefore, targetBefore } = acceptance;
  const goal = card.goal && draft.get(goals, card.goal.id);
  if (action.type === 'habit' && draft.get(habits, recordId)) {
    if (habitBefore) draft.put(habits, habitBefore);
    else draft.remove(habits, recordId);
  } else if (action.type === 'createGoal') {
    draft.remove(goals, recordId);
  } else if (action.type === 'closeGoal' && goal) {
    draft.put(goals, revise(goal, { closedOn: null }, draft.profile.today));
  } else if (action.type === 'retarget' && goal && targetBefore) {
    draft.put(goals, {
      ...goal,
      targetDate: (goal.targetDate === action.targetDate ? targetBefore : goal)
        .targetDate,
      targetAmount: (goal.targetAmount === action.targetAmount
        ? targetBefore
        : goal
      ).targetAmount,
    });
  }
  draft.remove(reminders, card.id);
  draft.remove(commitments, card.id);
  const state = acceptance.wasSought ? 'dismissed' : card.state;
  draft.put(insights, { ...card, acceptance: null, state });
}
