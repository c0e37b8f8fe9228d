import { trailingDays } from '../../calendar';
import { categoryOf, groupBy, through, within } from '../../ledger';
import { total } from '../../money';
import type { Rule } from '../finding';
import { lastSaid } from '../scene';

export const SUMMARY_DAYS = 30;
const NOTABLE_UNSORTED_SHARE = 0.15;

/** Stands in for the backlog of cards that a linked history would otherwise raise. */
export const summary: Rule = {
  kind: 'change',
  find(scene) {
    if (lastSaid(scene, 'summary')) return [];
    const { history, today } = scene;
    const transactions = through(history.transactions, today);
    const from = transactions[0]?.date;
    const to = transactions.at(-1)?.date;
    if (!from || !to) return [];
    const rows = within(history.spending, trailingDays(to, SUMMARY_DAYS));
    const [largest = null] = [...groupBy(rows, categoryOf)]
      .filter(([category]) => category !== 'other')
      .map(([category, own]) => ({ category, spent: total(own) }))
      .sort((a, b) => b.spent - a.spent);
    const count = transactions.length;
    const spent = total(rows);
    const other = total(rows.filter((row) => categoryOf(row) === 'other'));
    const unsorted = other > spent * NOTABLE_UNSORTED_SHARE ? other : undefined;
    const facts = {
      rule: 'summary',
      count,
      from,
      to,
      spent,
      largest,
      unsorted,
    } as const;
    return [{ topic: 'summary', occasion: '', worth: 1, facts, rows }];
  },
};
