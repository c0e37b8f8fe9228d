import type { Day } from '../calendar';
import { isFresh } from '../ledger';
import { clamp } from '../money';
import {
  BADGES,
  FAMILIES,
  type Badge,
  type Family,
  type Hold,
  type Judge,
  type Note,
  type Standing,
  type Step,
} from './badge';
import type { Facts } from './facts';
import { comeback } from './families/comeback';
import { courseCorrected } from './families/courseCorrected';
import { cushion } from './families/cushion';
import { debtDown } from './families/debtDown';
import { feeFree } from './families/feeFree';
import { firstLink } from './families/firstLink';
import { goalGetter } from './families/goalGetter';
import { inTheBlack } from './families/inTheBlack';
import { keeper } from './families/keeper';
import { lighterLiving } from './families/lighterLiving';
import { madeItStick } from './families/madeItStick';
import { newNormal } from './families/newNormal';
import { onCourse } from './families/onCourse';
import { steadySaver } from './families/steadySaver';
import { streak } from './families/streak';
import { trimmed } from './families/trimmed';
import { shareOf } from './judges';
import { proofOf, type Proof } from './proof';

const RULES: Record<Family, (facts: Facts) => Judge> = {
  first_link: firstLink,
  on_course: onCourse,
  comeback,
  course_corrected: courseCorrected,
  in_the_black: inTheBlack,
  keeper,
  cushion,
  steady_saver: steadySaver,
  goal_getter: goalGetter,
  new_normal: newNormal,
  streak,
  lighter_living: lighterLiving,
  debt_down: debtDown,
  fee_free: feeFree,
  trimmed,
  made_it_stick: madeItStick,
};

/** A locked badge never looks complete. */
const MAX_SHARE = 0.95;

export interface Unlock {
  code: string;
  earnedOn: Day;
  proof: Proof;
}

export interface BadgeProgress {
  code: string;
  have: number | null;
  share: number;
  next: Note<Step>;
  hold: Note<Hold> | null;
  decidedOn: Day | null;
  applies: boolean;
}

export interface BadgeReview {
  /** The badges not yet `owned` that the history has earned. */
  unlocks: Unlock[];
  /** Every badge that is still locked. */
  progress: BadgeProgress[];
}

/** Judges the whole history, each period on what was known when it settled. Owned badges are never looked at again. */
export function reviewBadges(
  facts: Facts,
  owned: ReadonlySet<string>,
  families: readonly Family[] = FAMILIES,
): BadgeReview {
  const review: BadgeReview = { unlocks: [], progress: [] };
  for (const family of families) {
    const locked = BADGES.filter(
      (badge) => badge.family === family && !owned.has(badge.code),
    );
    if (locked.length === 0) continue;
    const judge = RULES[family](facts);
    for (const badge of locked) {
      const earning = judge.earning(badge.tier);
      if (earning) {
        const earnedOn = earning.period.to;
        const proof = proofOf(earning, facts.history.on(earnedOn).accounts);
        review.unlocks.push({ code: badge.code, earnedOn, proof });
      } else {
        const standing = judge.standing(badge.tier);
        review.progress.push(progressOf(badge, standing, facts));
      }
    }
  }
  return review;
}

/** Every badge that is not `owned`, while nothing can be judged until the member takes a step. */
export function badgesAwaiting(
  step: Step,
  owned: ReadonlySet<string>,
): BadgeProgress[] {
  return BADGES.filter(({ code }) => !owned.has(code)).map(({ code }) => ({
    code,
    have: 0,
    share: 0,
    next: { kind: step },
    hold: null,
    decidedOn: null,
    applies: true,
  }));
}

function progressOf(
  { code, tier }: Badge,
  standing: Standing,
  { history: { asOf }, today }: Facts,
): BadgeProgress {
  const { have, decidedOn = null } = standing;
  const isOverdue = decidedOn !== null && decidedOn < today;
  const isWaiting = asOf !== null && (isOverdue || !isFresh(asOf, today));
  const isUnderWay = decidedOn !== null || !!have;
  return {
    code,
    have: have && clamp(have, 0, tier),
    share: Math.floor(100 * clamp(shareOf(standing, tier), 0, MAX_SHARE)) / 100,
    next: standing.next,
    hold:
      isWaiting && isUnderWay
        ? { kind: 'stale', day: asOf }
        : (standing.hold ?? null),
    decidedOn: isOverdue ? null : decidedOn,
    applies: !standing.inapplicable,
  };
}
