import { within } from '../../ledger';
import { medianAmount, roundMoney, total } from '../../money';
import { amountCap } from '../action';
import {
  BLOCK_DAYS,
  BLOCK_WEEKS,
  perMonth,
  usualCount,
  usualSpend,
} from '../blocks';
import { monthlyEffect } from '../effect';
import type { GoalRule } from '../rule';
import { findShifts } from '../shifts';

const TIMES_USUAL = 1.2;
/** Beyond this they are other purchases, not dearer ones. */
const MOST_TIMES_USUAL = 2;
const MIN_VISITS = 4;
const COUNT_SLACK = 0.2;

/** As many purchases as usual, but each one costs more. */
export const biggerTickets: GoalRule<'biggerTickets'> = {
  name: 'biggerTickets',
  goalTypes: ['save', 'reduce'],
  cooldownDays: 28,
  about: 'money',
  find: (scene) =>
    findShifts(scene, ({ subject, rows }, blocks) => {
      const recent = within(rows, blocks.recent);
      const visits = recent.length;
      const usual = usualCount(rows, blocks);
      if (visits < MIN_VISITS) return null;
      if (Math.abs(visits - usual) > usual * COUNT_SLACK) return null;
      const before = roundMoney(medianAmount(within(rows, blocks.before)));
      const after = roundMoney(medianAmount(recent));
      if (after < before * TIMES_USUAL || after > before * MOST_TIMES_USUAL)
        return null;
      const spent = total(recent);
      const extra = Math.min(
        (after - before) * visits,
        spent - usualSpend(rows, blocks),
      );
      const effect = monthlyEffect(scene.standing, perMonth(extra, BLOCK_DAYS));
      const weekly =
        Math.min(spent - extra, usualSpend(rows, blocks)) / BLOCK_WEEKS;
      return {
        facts: {
          rule: 'biggerTickets',
          subject,
          before,
          after,
          visits,
          effect,
        },
        subject,
        weight: effect.amount,
        observations: visits,
        evidence: recent,
        action: amountCap(subject, weekly, scene.history.currency),
      };
    }),
};
