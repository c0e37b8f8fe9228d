import { daysBetween } from '@finance-habit/core/calendar';
import {
  SUMMARY_DAYS,
  type PlainFacts,
} from '@finance-habit/core/insights/plain';
import { money } from '@finance-habit/core/money';
import type { Wording } from '../wording';

export interface CardText {
  title: string;
  body: string;
}

function card(facts: PlainFacts, say: Wording): CardText {
  const about = say.roundedMoney;
  switch (facts.rule) {
    case 'summary': {
      const { count, from, to, spent, largest, unsorted } = facts;
      const read = `We read ${say.number(count)} ${count === 1 ? 'transaction' : 'transactions'} from ${say.dayAndYear(from)} to ${say.dayAndYear(to)}.`;
      const most = largest
        ? `, ${about(largest.spent)} of it on ${say.category(largest.category)}`
        : '';
      const toSort = unsorted
        ? ` ${about(unsorted)} has no category yet: tap “Why?” to sort it.`
        : '';
      return {
        title: 'Your history is in',
        body: `${read} Spending ${daysBetween(from, to) < SUMMARY_DAYS ? 'in that time' : 'in the last 30 days of it'} came to ${about(spent)}${most}.${toSort}`,
      };
    }
    case 'unusualCharge': {
      const { merchantName, amount, date, usual } = facts;
      const paid = `You paid ${say.money(amount)} on ${say.day(date)}.`;
      return facts.reason === 'large'
        ? {
            title: `Larger than usual at ${merchantName}`,
            body: `${paid} A typical charge there is ${say.money(usual)}.`,
          }
        : {
            title: `First payment to ${merchantName}`,
            body: `${paid} If you don’t recognise it, check with your bank.`,
          };
    }
    case 'driftingMerchant':
      return {
        title: `More at ${facts.merchantName} lately`,
        body: `${facts.charges} charges came to ${about(facts.recent)} in the last 30 days. Before that, a month was about ${about(facts.priorAverage)}.`,
      };
    case 'categoryRise':
      return {
        title: `${say.category(facts.category)}: ${about(money(facts.spent - facts.usual))} above usual`,
        body: `${facts.purchases} transactions came to ${about(facts.spent)} by ${say.day(facts.through)}. By that day of the month you usually spend ${about(facts.usual)}.`,
      };
    case 'weeklyWin':
      return {
        title: `Less on ${say.category(facts.category)}`,
        body: `You spent ${about(facts.recent)} in the last 30 days, ${about(money(facts.average - facts.recent))} below your usual month.`,
      };
    case 'weeklyWatch':
      return {
        title: `${facts.merchantName} is up`,
        body: `It came to ${about(facts.recent)} in the last 30 days, up from about ${about(facts.priorAverage)} a month.`,
      };
    case 'weeklyMove':
      return {
        title: `Try ${facts.percent}% less on ${say.category(facts.category)}`,
        body: `That would free about ${about(facts.monthlySaving)} a month from your usual ${about(facts.average)}.`,
      };
  }
}

export const signals = { card };
