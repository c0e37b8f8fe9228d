import { addDays, daysBetween } from '../../calendar';
import type { Money } from '../../money';
import { effectsOf } from '../effect';
import type { Rule } from '../finding';
import { CUTS, spendingBefore } from '../plan/cuts';
import { plansOf } from '../plan/plans';
import { openCuts } from '../plan/savePlan';
import type { Step } from '../plan/step';
import { lastSaid, worthOf } from '../scene';
import { overlap, subjectKey } from '../subject';

/** A saving comes every month, so it weighs more than one month's change. */
const MONTHS_WEIGHED = 3;
/** An idea returns after this long, and only if its spending has moved by this share. */
const REST_DAYS = 240;
const CHANGE_SHARE = 0.2;
/** Between any two, so that each has time to be tried. */
const GAP_DAYS = 19;

const sizeOf = ({ kind, monthly, usual }: Step): Money =>
  kind === 'fees' ? monthly : usual;

/** A what-if worth trying that no plan holds already. */
export const weeklyMove: Rule = {
  kind: 'move',
  restDays: REST_DAYS,
  quietDays: 28,
  find(scene) {
    const isTooSoon = scene.cards.some(
      ({ kind, date }) =>
        kind === 'move' && daysBetween(date, scene.today) < GAP_DAYS,
    );
    if (isTooSoon) return [];
    const spending = spendingBefore(scene, addDays(scene.day, 1));
    if (!spending) return [];
    const held = [
      ...scene.commitments.filter(
        ({ isRunning, acceptedOn }) =>
          isRunning && daysBetween(acceptedOn, scene.today) < REST_DAYS,
      ),
      ...[...plansOf(scene).values()].flatMap(({ steps }) => steps),
    ];
    return openCuts(scene, spending, CUTS.gentle).flatMap(({ step, rows }) => {
      const { subject, monthly, usual } = step;
      if (!subject || held.some((one) => overlap(one.step.subject, subject)))
        return [];
      const topic = `move ${subjectKey(subject)}`;
      const last = lastSaid(scene, topic)?.facts;
      const was = last?.rule === 'weeklyMove' ? sizeOf(last.step) : undefined;
      // A rise in price has had its own card.
      if (
        step.kind === 'review' ||
        (was && Math.abs(sizeOf(step) - was) < was * CHANGE_SHARE)
      )
        return [];
      return {
        facts: { rule: 'weeklyMove', step, range: spending.range, was },
        topic,
        occasion: scene.day,
        worth: Math.min(0.45, 0.05 + worthOf(scene, monthly * MONTHS_WEIGHED)),
        subject,
        rows,
        effects: effectsOf(scene, monthly),
        action: { type: 'steps', steps: [step] },
        whatIf: {
          scope: subject.merchant ? 'merchant' : 'category',
          target: subject.merchant?.key ?? subject.category,
          changePct: -Math.round((100 * monthly) / usual),
        },
      };
    });
  },
};
