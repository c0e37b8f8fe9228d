import { addDays, DAYS_PER_MONTH } from '../../calendar';
import { daysLeft } from '../../goals';
import { categoryIs } from '../../ledger';
import { money, roundMoney } from '../../money';
import { chargesPerMonth, findSeries, type Series } from '../../recurring';
import { remind } from '../action';
import type { Finding, GoalRule } from '../rule';
import { isEssential, isOwnCategory, isRecent, type Scene } from '../scene';
import { merchantSubject } from '../subject';

const RISE_PERCENT = 5;
const STABLE_SLACK = 0.01;
const NEWS_DAYS = 21;
const REVIEW_IN_DAYS = 3;

/** Bills with another plan or provider to move to. Rent, debt, tax and medicine are not among them. */

/** A bill that held one price for three charges has gone up. */
export const priceRise: GoalRule<'priceRise'> = {
  name: 'priceRise',
  goalTypes: ['save', 'reduce'],
  cooldownDays: 0,
  about: 'money',
  isNews: true,
  find: (scene) =>
    findSeries(scene.history)
      .filter(
        ({ category }) =>
          categoryIs(category, 'reviewable') && isOwnCategory(scene, category),
      )
      .flatMap((series) => riseIn(scene, series)),
};

function riseIn(scene: Scene, series: Series): Finding<'priceRise'>[] {
  const evidence = series.charges
    .filter(({ date }) => date <= scene.day)
    .slice(-4);
  const [, , previous, latest] = evidence;
  if (!previous || !latest || !isRecent(scene, latest.date, NEWS_DAYS))
    return [];
  const [before, after] = [previous.amount, latest.amount];
  const wasStable = evidence
    .slice(0, -1)
    .every(({ amount }) => Math.abs(amount - before) <= before * STABLE_SLACK);
  if (!wasStable || 100 * after < (100 + RISE_PERCENT) * before) return [];
  const subject = merchantSubject(latest);
  if (isEssential(scene, subject)) return [];
  const rise = money(after - before);
  const monthly = rise * chargesPerMonth(series.cadence);
  const monthsLeft =
    daysLeft(scene.standing.goal, scene.today) / DAYS_PER_MONTH;
  const chargesLeft = Math.floor(monthsLeft * chargesPerMonth(series.cadence));
  const costByDeadline = roundMoney(rise * (chargesLeft + 1));
  // Small each month is fine, as long as a year of it is material.
  if (monthly * 12 < scene.material) return [];
  return [
    {
      facts: { rule: 'priceRise', subject, before, after, costByDeadline },
      subject,
      occasion: String(after),
      weight: monthly,
      observations: evidence.length,
      evidence,
      action: remind(
        'review',
        addDays(scene.today, REVIEW_IN_DAYS),
        after,
        series.merchantName,
      ),
    },
  ];
}
