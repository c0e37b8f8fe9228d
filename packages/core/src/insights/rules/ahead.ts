import {
  addDays,
  DAYS_PER_MONTH,
  daysBetween,
  laterDay,
  type Day,
} from '../../calendar';
import {
  arrivalAt,
  measuredThrough,
  savingRate,
  type GoalDay,
} from '../../goals';
import { roundMoney } from '../../money';
import { progressRows } from '../goalEvidence';
import { CARD_LIFE_DAYS } from '../pacing';
import type { GoalRule } from '../rule';
import type { Scene } from '../scene';

const DAYS_EARLY = 14;
const DAYS_HELD = 14;
/** Before this, the rate is mostly that of the months before the goal. */
const MIN_AGE_DAYS = 56;

/** The arrival has been two weeks early for two weeks. */
export const ahead: GoalRule<'ahead'> = {
  name: 'ahead',
  goalTypes: ['save'],
  statuses: ['onPace'],
  cooldownDays: 30,
  about: 'goal',
  find(scene) {
    const { goal, timeline, arrival, amount, dailyRate, monthlyNeed } =
      scene.standing;
    const lastEarly = addDays(goal.targetDate, -DAYS_EARLY);
    const held = timeline.slice(-DAYS_HELD);
    if (!arrival || arrival > lastEarly || timeline.length < MIN_AGE_DAYS)
      return [];
    const { remaining, measuredOn } = scene.standing;
    const atOwnPace = arrivalAt(
      amount / timeline.length,
      remaining,
      measuredOn,
    );
    const arrivals = [
      ...held.map((day) => arrivalSeenOn(scene, day)),
      atOwnPace,
      // The offer must still lie ahead on the card's last day.
      addDays(scene.today, CARD_LIFE_DAYS),
    ];
    if (arrivals.some((day) => day === null || day > lastEarly)) return [];
    const evidence = progressRows(scene);
    return [
      {
        facts: {
          rule: 'ahead',
          amount,
          monthlyRate: roundMoney(dailyRate * DAYS_PER_MONTH),
          arrival,
          daysEarly: daysBetween(arrival, goal.targetDate),
        },
        subject: null,
        weight: dailyRate * DAYS_PER_MONTH - monthlyNeed,
        observations: evidence.length,
        evidence,
        // The most cautious of those arrivals, so that the new date is not missed at once.
        action: {
          type: 'retarget',
          targetDate: (arrivals as Day[]).reduce(laterDay, arrival),
        },
      },
    ];
  },
};

function arrivalSeenOn({ books, standing }: Scene, day: GoalDay): Day | null {
  const { goal, share } = standing;
  if (!goal.method || !day.onPace) return null;
  return arrivalAt(
    share * savingRate(books, goal.method, day.date),
    goal.targetAmount - day.amount,
    measuredThrough(goal, books, day.date),
  );
}
