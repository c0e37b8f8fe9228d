import { addDays, daysBetween, trailingDays } from '../../calendar';
import { within } from '../../ledger';
import { money, roundMoney } from '../../money';
import type { Judge } from '../badge';
import { dailyBalances } from '../dailyBalances';
import { lowestOver } from '../dailySeries';
import type { Facts } from '../facts';
import { SETTLING_DAYS } from '../months';
import { holdOf } from '../outcome';

const HELD_DAYS = 30;

export function cushion(facts: Facts): Judge {
  const { start, usual, cash, cardDebt } = dailyBalances(facts);
  const own = cash.map((held, day) => held - (cardDebt[day] as number));
  const lowest = lowestOver(own, HELD_DAYS);

  return {
    earning(tier) {
      const index = lowest.findIndex(
        (held, day) =>
          (usual[day] as number) > 0 &&
          held >= tier * (usual[day] as number) &&
          !facts.flawIn(trailingDays(addDays(start, day), HELD_DAYS)),
      );
      if (index < 0) return undefined;
      const period = trailingDays(addDays(start, index), HELD_DAYS);
      const amount = money(lowest[index] as number);
      const day = addDays(start, own.lastIndexOf(amount, index));
      return {
        period,
        figures: [
          { label: 'lowestBalance', amount, day },
          { label: 'usualMonth', amount: roundMoney(usual[index] as number) },
        ],
        rows: within(facts.history.transactions, period),
      };
    },
    standing(tier) {
      const today = daysBetween(start, facts.asOf);
      const month = usual[today] ?? 0;
      const now = own[today] ?? NaN;
      if (month === 0 || Number.isNaN(now)) {
        const kind = Number.isNaN(now) ? 'addBalance' : 'holdACushion';
        return { have: null, next: { kind } };
      }
      const needed = Math.ceil(tier * month);
      const recent = own.subarray(
        Math.max(0, today + 1 - HELD_DAYS),
        today + 1,
      );
      const low = Math.min(...recent.filter(Number.isFinite));
      const window = trailingDays(facts.asOf, HELD_DAYS);
      const standing = {
        have: Math.floor((100 * Math.max(0, low)) / month) / 100,
        hold: holdOf(facts.flawIn(window, 0) ?? undefined),
      };
      const amount = money(needed);
      if (now < needed) {
        const against = money(needed - now);
        return { ...standing, next: { kind: 'holdMore', amount, against } };
      }
      let days = 0;
      while ((own[today - days] as number) >= needed) days++;
      const day = addDays(facts.asOf, Math.max(0, HELD_DAYS - days));
      return {
        ...standing,
        next: { kind: 'stayAbove', amount, day },
        decidedOn: addDays(day, SETTLING_DAYS),
      };
    },
  };
}
