import { addDays, DAYS_PER_MONTH, monthOf, monthRange } from '../../calendar';
import {
  arrivalAt,
  daysLeft,
  roundFigure,
  savingsMoves,
  usualSaving,
} from '../../goals';
import { isIncome, within } from '../../ledger';
import { money, roundMoney, ZERO, type Money } from '../../money';
import { hasOwnGoal, type Scene } from '../scene';
import { overlap } from '../subject';
import { CUTS, cutsIn, spendingBefore, type Spending } from './cuts';
import {
  MOST_STEPS,
  sumOf,
  type Brief,
  type Plan,
  type PlanStep,
} from './plan';
import { capStep, inWholeUnits, type Option, type Step } from './step';

/** Of what usually stays unspent: the share that can be counted on, and the most that a transfer may take. */
const EASY_SHARE = 0.7;
const MOST_SHARE = 0.9;
/** A plan that has been started is not redrawn for less than this share of the need. */
const SLACK_SHARE = 0.1;
/** Tried in turn, so that several gentle cuts come before one deep one. */
const DEPTHS = [CUTS.gentle, 0.3, 0.4, CUTS.deep];

export function savePlan(scene: Scene, brief: Brief): Omit<Plan, 'standing'> {
  const { history, day } = scene;
  const { standing, taken, spending, isFree } = brief;
  const { share, goal } = standing;
  const whole = (amount: number): Money =>
    inWholeUnits(amount, history.currency);
  const now = usualSaving(history, addDays(day, 1));
  const then = usualSaving(history, brief.basisDay);
  const basis =
    now.putAway + now.unspent < then.putAway + then.unspent ? now : then;
  const need = whole(standing.monthlyNeed);
  const plain = { category: null, need, works: {} };

  const unaided =
    share * (now.putAway + (goal.method === 'leftOver' ? now.unspent : 0));
  const sure =
    unaided -
    (goal.method === 'leftOver' ? share * now.unspent * (1 - EASY_SHARE) : 0);
  const enough = {
    ...plain,
    verdict: 'enough',
    usual: whole(unaided),
    gap: ZERO,
    steps: taken,
  } as const;
  if (need <= sure) return enough;

  const usual = whole(share * basis.putAway);
  const gap = money(need - usual);
  const figures = {
    ...plain,
    usual,
    gap,
    isSavedByMoving: goal.method === 'savings',
  };
  if (taken.length > 0 && sumOf(taken) >= gap - need * SLACK_SHARE)
    return { ...figures, verdict: 'closes', steps: taken };

  const transfer = (monthly: number): Step => ({
    kind: 'transfer',
    subject: null,
    monthly: inWholeUnits(monthly, history.currency, Math.ceil),
    usual: roundMoney(basis.putAway),
  });
  const room = isFree(transfer(0)) ? share * basis.unspent : 0;
  const held = taken.find(({ step }) => step.kind === 'transfer');
  const kept = taken.filter((one) => one !== held);

  function draw(cut: number): PlanStep[] {
    const steps = [...kept];
    const slots = MOST_STEPS - Number(room > 0 || !!held);
    const easy = held?.step.monthly ?? room * EASY_SHARE;
    for (const option of openCuts(scene, spending, cut, isFree)) {
      if (steps.length >= slots || sumOf(steps) + easy >= gap) break;
      steps.push(atMost(option, gap - sumOf(steps), history.currency));
    }
    steps.sort((a, b) => b.step.monthly - a.step.monthly);
    const moved = transfer(Math.min(gap - sumOf(steps), room * MOST_SHARE));
    if (held && held.step.monthly >= moved.monthly) return [held, ...steps];
    if (moved.monthly <= 0) return steps;
    const pay = within(history.transactions, spending.range).filter(isIncome);
    return [
      { step: moved, rows: [...pay, ...savingsMoves(history, spending.range)] },
      ...steps,
    ];
  }

  for (const cut of DEPTHS) {
    const steps = draw(cut);
    if (sumOf(steps) >= gap) return { ...figures, verdict: 'closes', steps };
  }
  if (need <= unaided) return enough;
  const gentle = draw(CUTS.gentle);
  const daily = (usual + sumOf(gentle)) / DAYS_PER_MONTH;
  const arrival = arrivalAt(daily, standing.remaining, standing.measuredOn);
  const reachable =
    standing.amount + daily * daysLeft(goal, standing.measuredOn);
  return {
    ...figures,
    verdict: 'short',
    steps: gentle,
    works: {
      targetDate:
        arrival && arrival > goal.targetDate
          ? monthRange(monthOf(arrival)).to
          : undefined,
      targetAmount:
        (daily > 0 && roundFigure(reachable, history.currency)) || undefined,
    },
  };
}

/** The largest cut at a named merchant or bill, which is the easiest to act on, and then the rest by size. */
export function openCuts(
  scene: Scene,
  spending: Spending,
  cut: number,
  isFree: (step: Step) => boolean = () => true,
): Option[] {
  const cuts = cutsIn(scene, spending, cut).filter(
    ({ step }) =>
      isFree(step) &&
      !!step.subject &&
      !hasOwnGoal(scene, step.subject.category),
  );
  const named = cuts.filter(({ step }) => step.subject?.merchant);
  return [...new Set([...named.slice(0, 1), ...cuts])];
}

/** What the two cuts of a new save goal's plan would free each month. */
export function firstCuts(scene: Scene): number {
  const spending = spendingBefore(scene, scene.today);
  const isFree = ({ subject }: Step): boolean =>
    !scene.commitments.some(
      ({ isRunning, step }) => isRunning && overlap(step.subject, subject),
    );
  return spending
    ? sumOf(
        openCuts(scene, spending, CUTS.gentle, isFree).slice(0, MOST_STEPS - 1),
      )
    : 0;
}

/** A cap asks for no more than is missing. */
function atMost(option: Option, missing: number, currency: string): Option {
  const { step, rows } = option;
  if (step.kind !== 'cap' || !step.subject || step.monthly <= missing)
    return option;
  const monthly = inWholeUnits(missing, currency, Math.ceil);
  return {
    rows,
    step: capStep(step.subject, { usual: step.usual, monthly }, rows, currency),
  };
}
