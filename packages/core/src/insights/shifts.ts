import { categoryOf, groupBy, within } from '../ledger';
import { total } from '../money';
import {
  BLOCK_DAYS,
  blocksOn,
  perMonth,
  usualSpend,
  type Blocks,
} from './blocks';
import type { GoalRuleName } from './facts';
import type { Finding } from './rule';
import { hasHabitOn, isRegular, ownRows, type Scene } from './scene';
import { byCategory, byMerchant, type SubjectRows } from './subject';

const MIN_ROWS = 4;
const NEW_MONEY_SHARE = 0.75;
/** A merchant is named instead of its category when it explains this much of the change. */
const MERCHANT_SHARE = 0.6;

/** Looks for a change against the baseline in each category and merchant, and names the narrowest that explains it. */
export function findShifts<Name extends GoalRuleName>(
  scene: Scene,
  shiftIn: (one: SubjectRows, blocks: Blocks) => Finding<Name> | null,
): Finding<Name>[] {
  const blocks = blocksOn(scene.history, scene.day);
  if (!blocks) return [];
  const rows = ownRows(scene, blocks.whole);
  const found = (subjects: readonly SubjectRows[]): Finding<Name>[] =>
    subjects
      .filter((one) => one.rows.length >= MIN_ROWS)
      // One trip's bookings arrive over several weeks, and are still one trip.
      .filter(
        (one) =>
          one.subject.category !== 'travel' ||
          isRegular(scene, within(one.rows, blocks.before)),
      )
      .filter((one) => !hasHabitOn(scene, one.subject))
      .flatMap((one) => shiftIn(one, blocks) ?? [])
      .filter(({ weight }) => weight >= scene.material);
  const categories = groupBy(rows, categoryOf);
  // Changing shop costs nothing, so a merchant's rise counts only when its category rose too.
  const isNewMoney = ({ subject, weight }: Finding<Name>): boolean => {
    const all = (subject && categories.get(subject.category)) ?? [];
    const rise = total(within(all, blocks.recent)) - usualSpend(all, blocks);
    return perMonth(rise, BLOCK_DAYS) >= weight * NEW_MONEY_SHARE;
  };
  const merchants = found(byMerchant(rows)).filter(isNewMoney);
  const unexplained = found(byCategory(rows)).filter(
    (whole) =>
      !merchants.some(
        (part) =>
          part.subject?.category === whole.subject?.category &&
          part.weight >= whole.weight * MERCHANT_SHARE,
      ),
  );
  return [...merchants, ...unexplained];
}
