import type { Day } from '@finance-habit/core/calendar';
import { standingsOf } from '@finance-habit/core/goals';
import {
  cardOf,
  insightId,
  plansOf,
  sceneOn,
  stepId,
  stepsToTake,
  type Card,
  type PlanStep,
  type Scene,
} from '@finance-habit/core/insights';
import { byDate } from '@finance-habit/core/ledger';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import { commitments, insights } from '../../db/collections/insights';
import type { Member } from '../../db/member';
import type { MemberCall } from '../../http/feature';
import { found } from '../../http/refusal';
import { accept, endStep } from '../insights';

type Call = Pick<
  MemberCall<never>,
  'member' | 'write' | 'today' | 'now' | 'wording'
>;

export function sceneOf(member: Member, today: Day): Scene {
  const { history } = member;
  const known = {
    history,
    today,
    standings: standingsOf(member.all(goals), history, today),
    cards: member.all(insights).sort(byDate),
    commitments: member.all(commitments),
    habits: member.all(habits),
  };
  return sceneOn(known, history.asOf ?? today);
}

/** The card that keeps an answer given on the goal's screen, so that there is one memory of all answers. */
function answerCard(
  scene: Scene,
  goalId: string,
  options: readonly PlanStep[],
  now: Date,
): Card {
  const { goal } = found(scene.standings.find((one) => one.goal.id === goalId));
  const { step } = found(options[0]);
  const finding = {
    facts: { rule: 'step', step } as const,
    topic: `step ${goalId} ${stepId(step)}`,
    occasion: `${scene.today} ${scene.cards.length}`,
    worth: 0,
    goal,
    subject: step.subject,
    rows: options.flatMap(({ rows }) => rows),
    action: { type: 'steps' as const, steps: options.map((one) => one.step) },
  };
  return {
    ...cardOf(finding, { kind: 'goal' }, scene, now.toISOString()),
    state: 'dismissed',
  };
}

/** Takes one step of the goal's plan, or without `id`, all that are left. */
export async function takeSteps(
  call: Call,
  goalId: string,
  id?: string,
): Promise<{ insightId: string }> {
  const scene = sceneOf(call.member, call.today);
  const left = stepsToTake(found(plansOf(scene).get(goalId)));
  const card = answerCard(
    scene,
    goalId,
    left.filter(({ step }) => !id || stepId(step) === id),
    call.now,
  );
  await call.write((draft) => accept(draft, card, call));
  return { insightId: card.id };
}

export async function swapStep(
  { member, write, today, now }: Call,
  { id, leverId }: { id: string; leverId: string },
  isEssential: boolean,
): Promise<{ lessonId: string }> {
  const scene = sceneOf(member, today);
  const option = found(
    plansOf(scene)
      .get(id)
      ?.steps.find(({ step }) => stepId(step) === leverId),
  );
  const card = answerCard(scene, id, [option], now);
  const reason = isEssential && option.step.subject ? 'essential' : null;
  await write((draft) => {
    if (option.commitment) endStep(draft, option.commitment.id);
    draft.put(insights, { ...card, dismissal: { on: today, reason } });
  });
  return { lessonId: insightId(card.topic) };
}
