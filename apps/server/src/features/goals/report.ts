import type { GoalReport, InMinorUnits } from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import {
  goalChart,
  progressSources,
  type Standing,
} from '@finance-habit/core/goals';
import {
  daysGained,
  plansOf,
  soFar,
  stepId,
  tallyOf,
  type Card,
  type Plan,
  type PlanStep,
  type Scene,
} from '@finance-habit/core/insights';
import type { Member } from '../../db/member';
import { found } from '../../http/refusal';
import type { Wording } from '../../i18n';
import { inCurrency } from '../../i18n/advice';
import { sceneOf } from './steps';

type Report = InMinorUnits<GoalReport>;

export function goalReport(
  member: Member,
  goalId: string,
  today: Day,
  wording: Wording,
): Report {
  const { history } = member;
  const scene = sceneOf(member, today);
  const standing = found(
    scene.standings.find(({ goal }) => goal.id === goalId),
  );
  const plan = plansOf(scene).get(goalId);
  const say = inCurrency(wording, standing.goal.currency);
  return {
    currency: standing.goal.currency,
    chart: goalChart(standing),
    sources: progressSources(standing, history),
    plan: plan ? presentPlan(plan, say) : null,
    tally: tallyOf(standing, scene.commitments, history),
    levers: (plan?.steps ?? []).map((step) =>
      presentStep(step, standing, scene, say),
    ),
    advice: scene.cards
      .filter((card) => card.goal?.id === goalId)
      .flatMap((card) => pastAdvice(card, scene, say))
      .sort((a, b) => b.acceptedOn.localeCompare(a.acceptedOn)),
  };
}

function presentPlan(plan: Plan, say: Wording): Report['plan'] {
  const steps = plan.steps.map(({ step }) => step);
  return {
    verdict: plan.verdict,
    works: plan.works,
    summary: say.texts.steps.summary({ ...plan, steps }, say),
  };
}

function presentStep(
  { step, rows, commitment }: PlanStep,
  standing: Standing,
  { history }: Scene,
  say: Wording,
): Report['levers'][number] {
  const words = say.texts.steps;
  const now = commitment && soFar(commitment, history);
  const last = commitment?.followUps.at(-1);
  // What is left over counts wherever it sits, so moving it gains no days.
  const isGain = step.kind !== 'transfer' || standing.goal.method === 'savings';
  return {
    id: stepId(step),
    kind: step.kind,
    category: step.subject?.category ?? 'transfer',
    name: words.name(step, say),
    body: words.detail(step, say),
    monthly: step.monthly,
    daysGained:
      isGain && !commitment ? daysGained(standing, step.monthly) : null,
    actionLabel: words.offer({ type: 'steps', steps: [step] }, say),
    evidence: (now?.rows ?? rows).map(({ id }) => id),
    going: now
      ? {
          share: now.aim > 0 ? now.amount / now.aim : Number(now.amount > 0),
          words: words.soFar(step, now, say),
          result: last?.result ?? null,
          outcome: last ? words.outcome(step, last, say) : null,
        }
      : null,
  };
}

function pastAdvice(
  { id, action, acceptance }: Card,
  { commitments }: Scene,
  say: Wording,
): Report['advice'] {
  if (!action || !acceptance) return [];
  const words = say.texts.steps;
  const common = { insightId: id, acceptedOn: acceptance.on };
  if (action.type !== 'steps')
    return [
      {
        ...common,
        summary: words.offer(action, say),
        result: null,
        outcome: null,
      },
    ];
  return commitments
    .filter(({ cardId }) => cardId === id)
    .map(({ step, followUps, isRunning }) => {
      const last = followUps.at(-1);
      return {
        ...common,
        summary: words.name(step, say),
        result: last?.result ?? null,
        outcome: last
          ? words.outcome(step, last, say)
          : isRunning && step.usual + step.monthly > 0
            ? words.measuring
            : null,
      };
    });
}
