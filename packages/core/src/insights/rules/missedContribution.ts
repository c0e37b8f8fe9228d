import { addDays, trailingDays } from '../../calendar';
import { putAwayIn, savingsMoves } from '../../goals';
import { groupBy, nameOf } from '../../ledger';
import { money, ZERO } from '../../money';
import { latestOf, MONTHLY, rhythmOf, scheduleOf } from '../../recurring';
import { effectsOf } from '../effect';
import type { Rule } from '../finding';
import { isRecent, openGoals } from '../scene';

const LATE_DAYS = 5;
const LOOK_BACK_DAYS = 150;
const LEAST_SHARE = 0.01;

/** A monthly transfer to savings is five days late, and nothing else was put away in its place. */
export const missedContribution: Rule = {
  kind: 'goal',
  restDays: 56,
  find(scene) {
    const { history, day, today } = scene;
    const [standing] = openGoals(scene, 'save');
    if (!standing) return [];
    const moves = savingsMoves(history, trailingDays(day, LOOK_BACK_DAYS));
    return [
      ...groupBy(moves, (row) => `${row.merchantKey} ${row.amount}`).values(),
    ].flatMap((own) => {
      const rows = own.slice(-3);
      const last = latestOf(rows);
      const amount = money(Math.abs(last.amount));
      const isMonthly = rhythmOf(rows)?.months === 1;
      const isDeposit =
        putAwayIn(history, { from: last.date, to: last.date }) > 0;
      if (!isMonthly || !isDeposit || amount < scene.month * LEAST_SHARE)
        return [];
      const due = scheduleOf(rows, MONTHLY)(1);
      const since = putAwayIn(history, { from: addDays(due, -14), to: day });
      if (!isRecent(scene, addDays(due, LATE_DAYS)) || 2 * since >= amount)
        return [];
      const step = {
        kind: 'transfer',
        subject: null,
        monthly: amount,
        usual: ZERO,
        due: addDays(today, 1),
      } as const;
      return {
        facts: { rule: 'missedContribution', name: nameOf(last), due, amount },
        topic: 'missedContribution',
        occasion: due,
        worth: 0.8,
        goal: standing.goal,
        rows,
        effects: effectsOf(scene, amount, 'once'),
        action: { type: 'steps', steps: [step] },
      };
    });
  },
};
