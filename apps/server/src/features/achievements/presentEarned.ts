import type {
  AchievementRecord,
  InMinorUnits,
  MilestoneRecord,
} from '@finance-habit/contract';
import { badgeOf } from '@finance-habit/core/achievements';
import type {
  StoredAchievement,
  StoredMilestone,
} from '../../db/collections/achievements';
import type { Wording } from '../../i18n';
import { describe, wordWith } from './words';

function presentProof(
  { proof, currency }: StoredAchievement | StoredMilestone,
  wording: Wording,
): InMinorUnits<AchievementRecord>['proof'] {
  const { figures } = wording.texts.achievements;
  const word = wordWith({
    ...wording,
    money: (amount) => wording.money(amount, currency),
    month: wording.monthAndYear,
    day: wording.dayAndYear,
  });
  return {
    ...proof,
    figures: proof.figures.map((figure) => figures[figure.label](word(figure))),
  };
}

export function presentAchievement(
  stored: StoredAchievement,
  wording: Wording,
): InMinorUnits<AchievementRecord> {
  const badge = badgeOf(stored.code);
  return {
    ...stored,
    ...describe(badge, wording),
    claim: wording.texts.achievements.families[badge.family].claim(badge.tier),
    proof: presentProof(stored, wording),
  };
}

export function presentMilestone(
  stored: StoredMilestone,
  wording: Wording,
): InMinorUnits<MilestoneRecord> {
  const { id, date, news, currency } = stored;
  const word = wordWith({
    ...wording,
    money: (amount) => wording.roundedMoney(amount, currency),
    day: wording.dayAndYear,
  });
  const isToldByGoal =
    news.kind === 'withinTarget' ||
    (news.kind === 'goalQuarter' && news.count === 100);
  return {
    id,
    kind: news.kind,
    date,
    ...wording.texts.achievements.milestones[news.kind](word(news)),
    category: news.category ?? null,
    inFeed: !stored.isFromBeforeJoining && !isToldByGoal,
    currency,
    proof: presentProof(stored, wording),
  };
}
