import { within } from '../../ledger';
import { medianAmount, total } from '../../money';
import { countCap } from '../action';
import {
  BLOCK_DAYS,
  BLOCK_WEEKS,
  perMonth,
  usualCount,
  usualSpend,
  weeksWith,
} from '../blocks';
import { monthlyEffect } from '../effect';
import type { GoalRule } from '../rule';
import { findShifts } from '../shifts';

const TIMES_USUAL = 1.25;
const EXTRA_VISITS = 3;
/** A burst within one or two weeks is a trip or a project, not a habit. */
const MIN_WEEKS = 3;

/** More purchases in four weeks than usual. */
export const moreVisits: GoalRule<'moreVisits'> = {
  name: 'moreVisits',
  goalTypes: ['save', 'reduce'],
  cooldownDays: 28,
  about: 'money',
  find: (scene) =>
    findShifts(scene, ({ subject, rows }, blocks) => {
      const recent = within(rows, blocks.recent);
      const visits = recent.length;
      const usual = usualCount(rows, blocks);
      const usualVisits = Math.round(usual);
      const cap = Math.max(1, Math.round(usual / BLOCK_WEEKS));
      // The habit allows at least one a week, so no saving is claimed below that.
      const backTo = Math.max(usualVisits, BLOCK_WEEKS);
      const isMore =
        usualVisits > 0 &&
        visits >= usual * TIMES_USUAL &&
        visits >= usual + EXTRA_VISITS &&
        visits > Math.max(backTo, cap * BLOCK_WEEKS) &&
        weeksWith(recent, scene.day) >= MIN_WEEKS;
      if (!isMore) return null;
      const ticket = medianAmount(recent);
      // More trips with smaller baskets cost nothing extra.
      const extra = Math.min(
        (visits - backTo) * ticket,
        total(recent) - usualSpend(rows, blocks),
      );
      const effect = monthlyEffect(scene.standing, perMonth(extra, BLOCK_DAYS));
      return {
        facts: {
          rule: 'moreVisits',
          subject,
          visits,
          usualVisits,
          backTo,
          effect,
        },
        subject,
        weight: effect.amount,
        observations: visits,
        evidence: recent,
        action: countCap(subject, cap),
      };
    }),
};
