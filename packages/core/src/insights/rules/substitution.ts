import { DAYS_PER_MONTH, daysBetween } from '../../calendar';
import { byDate, within } from '../../ledger';
import { largestOf, money, roundMoney, total } from '../../money';
import { amountCap } from '../action';
import {
  BLOCK_DAYS,
  BLOCK_WEEKS,
  blocksOn,
  perMonth,
  usualSpend,
} from '../blocks';
import { coachedCategory } from '../goalEvidence';
import type { GoalRule } from '../rule';
import { cuttableRows, hasHabitOn, isRegular } from '../scene';
import { byCategory } from '../subject';

const SHARE_OF_DROP = 0.5;
/** A rise far larger than the drop has a cause of its own. */
const MOST_TIMES_DROP = 3;
const LEAST_NET_SHARE = 0.1;

/** The goal's category is down, but another flexible one took up much of the saving. */
export const substitution: GoalRule<'substitution'> = {
  name: 'substitution',
  goalTypes: ['reduce'],
  cooldownDays: 28,
  about: 'goal',
  find(scene) {
    const { books, day, history, material } = scene;
    const { startDate, baseline } = scene.standing.goal;
    const category = coachedCategory(scene);
    const blocks = blocksOn(history, day);
    if (!category || !blocks || daysBetween(startDate, day) < BLOCK_DAYS)
      return [];
    const own = books.spendingOn(category, blocks.whole);
    const ownRecent = within(own, blocks.recent);
    // Falling back from a spike is no saving, so the goal's own baseline caps "usual".
    const usual = Math.min(
      usualSpend(own, blocks),
      ((baseline ?? 0) * BLOCK_DAYS) / DAYS_PER_MONTH,
    );
    const drop = roundMoney(usual - total(ownRecent));
    if (perMonth(drop, BLOCK_DAYS) < material) return [];
    return byCategory(cuttableRows(scene, blocks.whole))
      .filter(
        ({ subject, rows }) =>
          subject.category !== category &&
          !hasHabitOn(scene, subject) &&
          isRegular(scene, within(rows, blocks.before)),
      )
      .flatMap(({ subject, rows }) => {
        const recent = within(rows, blocks.recent);
        const spent = total(recent);
        const otherUsual = usualSpend(rows, blocks);
        const rise = roundMoney(spent - otherUsual);
        const weight = perMonth(Math.min(rise, drop), BLOCK_DAYS);
        const isNewHigh = blocks.baseline.every(
          (block) => spent > total(within(rows, block)),
        );
        const isTakenUp =
          rise >= drop * SHARE_OF_DROP &&
          rise <= drop * MOST_TIMES_DROP &&
          weight >= material;
        if (
          !isTakenUp ||
          !isNewHigh ||
          largestOf(recent) >= rise ||
          otherUsual === 0
        )
          return [];
        const left = money(drop - rise);
        const net = left >= drop * LEAST_NET_SHARE ? left : null;
        return {
          facts: { rule: 'substitution', category, drop, subject, rise, net },
          subject,
          weight,
          observations: recent.length,
          evidence: [...ownRecent, ...recent].sort(byDate),
          action: amountCap(
            subject,
            otherUsual / BLOCK_WEEKS,
            history.currency,
          ),
        };
      });
  },
};
