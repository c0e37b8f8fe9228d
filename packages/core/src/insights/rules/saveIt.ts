import { addDays } from '../../calendar';
import { roundFigure, usualSaving } from '../../goals';
import { money, roundMoney } from '../../money';
import type { CardAction } from '../card';
import { isStanding } from '../plan/step';
import { openGoals, type Scene } from '../scene';

/** Of a usual month. Less is not worth a transfer. */
const LEAST_SHARE = 0.008;

/** The offer to put `amount` away for the first open save goal: tomorrow, or on every payday on top of any transfer that runs. */
export function saveIt(
  scene: Scene,
  amount: number,
  period: 'monthly' | 'once',
): CardAction | null {
  const { history, day, today, commitments } = scene;
  const [standing] = openGoals(scene, 'save');
  const monthly = roundFigure(amount, history.currency);
  if (!standing || monthly < scene.month * LEAST_SHARE) return null;
  const usual = roundMoney(usualSaving(history, day).putAway);
  const step = { kind: 'transfer', subject: null, monthly, usual } as const;
  if (period === 'once')
    return { type: 'steps', steps: [{ ...step, due: addDays(today, 1) }] };
  const running = commitments.find(
    (one) =>
      one.isRunning &&
      one.goalId === standing.goal.id &&
      one.step.kind === 'transfer' &&
      isStanding(one.step),
  );
  if (!running) return { type: 'steps', steps: [step] };
  // A transfer that is not being made is not helped by a larger one.
  if (running.followUps.at(-1)?.result === 'notMoved') return null;
  const raised = {
    ...running.step,
    monthly: money(running.step.monthly + monthly),
    raisedBy: monthly,
  };
  return { type: 'steps', steps: [raised] };
}
