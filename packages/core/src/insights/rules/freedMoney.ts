import type { Transaction } from '../../ledger';
import { findSeries, wasReplaced } from '../../recurring';
import { transferTomorrow } from '../action';
import { monthlyEffect } from '../effect';
import type { GoalRule } from '../rule';
import { isOwnCategory, isRecent } from '../scene';
import { merchantSubject } from '../subject';

const NEWS_DAYS = 21;

/** A subscription has missed two charges, and nothing took its place. */
export const freedMoney: GoalRule<'freedMoney'> = {
  name: 'freedMoney',
  goalTypes: ['save'],
  cooldownDays: 0,
  about: 'money',
  isNews: true,
  find: (scene) =>
    findSeries(scene.history)
      .filter(
        (series) =>
          series.category === 'subscriptions' &&
          isOwnCategory(scene, series.category) &&
          series.lapsedOn !== null &&
          isRecent(scene, series.lapsedOn, NEWS_DAYS) &&
          !wasReplaced(series, scene.history),
      )
      .map(({ charges, monthlyAmount }) => {
        const evidence = charges.slice(-3);
        const last = evidence[evidence.length - 1] as Transaction;
        const subject = merchantSubject(last);
        const effect = monthlyEffect(scene.standing, monthlyAmount);
        return {
          facts: {
            rule: 'freedMoney',
            subject,
            lastCharged: last.date,
            effect,
          },
          subject,
          occasion: last.date,
          weight: monthlyAmount,
          observations: charges.length,
          evidence,
          action: transferTomorrow(scene.today, monthlyAmount),
        };
      }),
};
