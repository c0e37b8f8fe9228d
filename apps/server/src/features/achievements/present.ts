import type {
  AchievementRecord,
  BadgeProgressRecord,
  BadgeRecord,
  InMinorUnits,
  LockedBadgeRecord,
} from '@finance-habit/contract';
import {
  badgeOf,
  nearestBadges,
  type Badge,
  type BadgeProgress,
  type Hold,
  type Step,
  type Values,
} from '@finance-habit/core/achievements';
import { ZERO } from '@finance-habit/core/money';
import type { StoredAchievement } from '../../db/collections/achievements';
import type { Wording } from '../../i18n';
import type { Worded } from '../../i18n/en/achievements';

const ACTIONS: Partial<Record<Step | Hold, LockedBadgeRecord['action']>> = {
  linkAccount: 'link',
  stale: 'link',
  uncovered: 'link',
  noBalances: 'link',
  setSaveGoal: 'goal',
  setReduceGoal: 'goal',
  startHabit: 'habit',
  takeAdvice: 'insights',
};

function wordWith({
  money,
  month,
  day,
}: Pick<Wording, 'money' | 'month' | 'day'>): (values: Values) => Worded {
  return (values) => ({
    amount: money(values.amount ?? ZERO),
    against: money(values.against ?? ZERO),
    month: values.month ? month(values.month) : '',
    day: values.day ? day(values.day) : '',
    count: values.count ?? 0,
    name: values.name ?? '',
  });
}

function describe(badge: Badge, { texts }: Wording): BadgeRecord {
  const { title, tierName, rule } = texts.achievements.families[badge.family];
  return {
    ...badge,
    title,
    tierName: tierName?.(badge.tier) ?? null,
    rule: rule(badge.tier),
  };
}

export function presentAchievement(
  stored: StoredAchievement,
  wording: Wording,
): InMinorUnits<AchievementRecord> {
  const { families, figures } = wording.texts.achievements;
  const badge = badgeOf(stored.code);
  const word = wordWith({
    money: (amount) => wording.money(amount, stored.currency),
    month: wording.monthAndYear,
    day: wording.dayAndYear,
  });
  return {
    ...stored,
    ...describe(badge, wording),
    claim: families[badge.family].claim(badge.tier),
    proof: {
      ...stored.proof,
      figures: stored.proof.figures.map((figure) =>
        figures[figure.label](word(figure)),
      ),
    },
  };
}

export function presentProgress(
  progress: BadgeProgress[],
  wording: Wording,
): BadgeProgressRecord {
  const { families, steps, holds } = wording.texts.achievements;
  const word = wordWith({ ...wording, money: wording.roundedMoney });
  return {
    nearest: nearestBadges(progress),
    locked: progress.map(({ code, have, next, hold, ...rest }) => {
      const badge = badgeOf(code);
      return {
        ...rest,
        ...describe(badge, wording),
        status: families[badge.family].status?.(have, badge.tier) ?? null,
        missing: steps[next.kind](word(next)),
        waiting: hold && holds[hold.kind](word(hold)),
        action: (hold && ACTIONS[hold.kind]) ?? ACTIONS[next.kind] ?? null,
      };
    }),
  };
}
