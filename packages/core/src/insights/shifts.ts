import { blocksOn, type Blocks } from './blocks';
import type { GoalRuleName } from './facts';
import type { Finding } from './rule';
import { hasHabitOn, ownRows, type Scene } from './scene';
import { byCategory, byMerchant, type SubjectRows } from './subject';

const MIN_ROWS = 4;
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
      .filter((one) => !hasHabitOn(scene, one.subject))
      .flatMap((one) => shiftIn(one, blocks) ?? [])
      .filter(({ weight }) => weight >= scene.material);
  const merchants = found(byMerchant(rows));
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
