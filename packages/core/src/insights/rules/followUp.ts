import { addDays, daysBetween } from '../../calendar';
import { within, type Transaction } from '../../ledger';
import type { CardAction } from '../card';
import type { Rule } from '../finding';
import { gainOf } from '../plan/commitment';
import { wentWell, type FollowUp } from '../plan/followUp';
import { capStep, inWholeUnits, stepId, type Step } from '../plan/step';
import { isRecent, lastSaid, type Scene } from '../scene';

/** Another size of a step that went the same way as the last is no news for this long. */
const SAME_NEWS_DAYS = 180;
/** Of a usual month. A smaller result is left to the goal's screen. */
const LEAST_SHARE = 0.008;

/** How a step's first stretch went, and the second if that went otherwise. After that the goal's screen keeps count. */
export const followUp: Rule = {
  kind: 'goal',
  find: (scene) =>
    scene.commitments.flatMap(
      ({ id, cardId, goalId, step, followUps, isRunning }) => {
        const [first, second] = followUps.filter(
          ({ date }) => date <= addDays(scene.day, 1),
        );
        const told = second ?? first;
        if (
          !first ||
          !told ||
          !isRunning ||
          !isRecent(scene, addDays(told.date, -1))
        )
          return [];
        const accepted = scene.cards.find((card) => card.id === cardId);
        const goal = scene.standings.find(
          (one) => one.goal.id === goalId,
        )?.goal;
        // A reduce goal's own months tell its story, so its steps are followed up once.
        if (second && (goal?.category || wentWell(second) === wentWell(first)))
          return [];
        const topic = `followUp ${stepId(step)}`;
        const last = lastSaid(scene, topic);
        const isOldNews =
          last?.facts.rule === 'followUp' &&
          daysBetween(last.date, scene.today) < SAME_NEWS_DAYS &&
          wentWell(last.facts.followUp) === wentWell(told);
        const stake = wentWell(told)
          ? gainOf(told)
          : Math.max(step.monthly, told.amount);
        const isTrifle =
          step.kind !== 'cancel' &&
          step.kind !== 'review' &&
          stake < scene.month * LEAST_SHARE;
        if (isOldNews || isTrifle) return [];
        const { transactions } = scene.history;
        const ids = new Set(
          told.evidence.length > 0 ? told.evidence : accepted?.evidence,
        );
        const rows = within(transactions, {
          from: addDays(told.from, -240),
          to: scene.day,
        }).filter((row) => ids.has(row.id));
        // One gentler step is worth offering. Easing it again and again is nagging.
        const mayEase = !second && accepted?.facts.rule !== 'followUp';
        const action = mayEase ? gentler(step, told, scene, rows) : null;
        const isBackToUsual =
          told.result === 'backToUsual' && step.monthly === 0;
        // That nothing changed is only worth saying with something to do about it.
        if (
          !wentWell(told) &&
          !isBackToUsual &&
          !action &&
          (second || step.kind !== 'cancel')
        )
          return [];
        return {
          facts: { rule: 'followUp', step, followUp: told },
          topic,
          occasion: `${id} ${told.from}`,
          worth: 0.8,
          goal,
          subject: step.subject,
          rows,
          action,
        };
      },
    ),
};

function gentler(
  step: Step,
  { result }: FollowUp,
  { history }: Scene,
  rows: readonly Transaction[],
): CardAction | null {
  const { kind, subject, usual, due } = step;
  const monthly = inWholeUnits(step.monthly / 2, history.currency);
  if (monthly <= 0 || due) return null;
  if (result === 'notMoved')
    return {
      type: 'steps',
      steps: [{ ...step, monthly, raisedBy: undefined }],
    };
  if (wentWell({ result }) || kind !== 'cap' || !subject) return null;
  return {
    type: 'steps',
    steps: [capStep(subject, { usual, monthly }, rows, history.currency)],
  };
}
