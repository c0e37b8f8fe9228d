import type {
  BadgeProgressRecord,
  LockedBadgeRecord,
} from '@finance-habit/contract';
import {
  badgeOf,
  nearestBadges,
  type BadgeProgress,
  type Hold,
  type Step,
  type Values,
} from '@finance-habit/core/achievements';
import { money, wholeUnits } from '@finance-habit/core/money';
import type { Member } from '../../db/member';
import type { Wording } from '../../i18n';
import type { Worded } from '../../i18n/en/achievements';
import { describe, wordWith } from './words';

const ACTIONS: Partial<Record<Step | Hold, LockedBadgeRecord['action']>> = {
  linkAccount: 'link',
  addBalance: 'link',
  stale: 'link',
  uncovered: 'link',
  noBalances: 'link',
  setSaveGoal: 'goal',
  setReduceGoal: 'goal',
  startHabit: 'habit',
  takeAdvice: 'goal',
};

/** Their amounts are rounded down and all others up, so that doing what a step says is always enough. */
const LIMITS: readonly Step[] = [
  'roomLeft',
  'goalRoomLeft',
  'ahead',
  'savedEnough',
  'payDown',
  'stayBelow',
];

export function presentProgress(
  progress: BadgeProgress[],
  wording: Wording,
  { currency, profile }: Member,
): BadgeProgressRecord {
  const { families, steps, holds, notMeasured } = wording.texts.achievements;
  const unit = wholeUnits(1, currency);
  const wordRounded = (
    round: (units: number) => number,
  ): ((values: Values) => Worded) =>
    wordWith({
      ...wording,
      money: (amount) =>
        wording.roundedMoney(money(round(amount / unit) * unit)),
    });
  const wordHold = wordWith({ ...wording, day: wording.dayAndYear });
  const [wordLimit, word] = [wordRounded(Math.floor), wordRounded(Math.ceil)];
  return {
    nearest: nearestBadges(progress, profile.today),
    locked: progress.map(({ code, have, next, hold, ...rest }) => {
      const badge = badgeOf(code);
      const { status } = families[badge.family];
      return {
        ...rest,
        ...describe(badge, wording),
        status:
          have === null
            ? notMeasured
            : (have > 0 && status?.(wording.number(have), badge.tier)) || null,
        missing: steps[next.kind](
          (LIMITS.includes(next.kind) ? wordLimit : word)(next),
        ),
        waiting: hold && holds[hold.kind](wordHold(hold)),
        action: (hold && ACTIONS[hold.kind]) ?? ACTIONS[next.kind] ?? null,
      };
    }),
  };
}
