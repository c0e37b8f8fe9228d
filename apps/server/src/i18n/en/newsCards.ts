import { daysBetween, lengthOf } from '@finance-habit/core/calendar';
import {
  isNeededBill,
  SUMMARY_DAYS,
  type Trend,
} from '@finance-habit/core/insights';
import { money, roundMoney } from '@finance-habit/core/money';
import {
  listOf,
  prose,
  subjectName,
  type CardWords,
  type CardWriters,
  type Voice,
} from '../advice';
import { gain, loss, noun, span, where } from './phrases';
import { steps } from './steps';

function rise(
  { subject, range, spent, usual, purchases }: Trend,
  say: Voice,
): CardWords {
  const what = subject.category === 'cash' ? 'withdrawals' : 'purchases';
  return {
    title:
      subject.category === 'cash'
        ? 'More cash taken out lately'
        : `More spent ${where(subject, say)} lately`,
    body: prose(
      `From ${span(range, say)}, ${purchases} ${what} came to ${say.roundedMoney(spent)}. ${subject.merchant ? 'In the 90 days before, a month was' : lengthOf(range) < 30 ? 'Those days usually come to' : 'A usual month is'} ${say.roundedMoney(usual)}.`,
      loss('Kept up, the difference', say),
    ),
    notice: `${purchases} ${what} in 30 days came to well over your usual month.`,
  };
}

export const newsCards: CardWriters<
  | 'summary'
  | 'unusualCharge'
  | 'categoryRise'
  | 'driftingMerchant'
  | 'weeklyWatch'
  | 'weeklyWin'
  | 'weeklyMove'
  | 'payChange'
  | 'billChange'
  | 'trip'
  | 'newNormal'
  | 'billsYear'
> = {
  summary({ count, from, to, spent, largest, unsorted }, say) {
    const about = say.roundedMoney;
    const most = largest
      ? `, ${about(largest.spent)} of it on ${say.category(largest.category)}`
      : '';
    return {
      title: 'Your history is in',
      body: prose(
        `We read ${say.number(count)} ${count === 1 ? 'transaction' : 'transactions'} from ${say.dayAndYear(from)} to ${say.dayAndYear(to)}.`,
        `Spending ${daysBetween(from, to) < SUMMARY_DAYS ? 'in that time' : 'in the last 30 days of it'} came to ${about(spent)}${most}.`,
        !!unsorted &&
          `${about(unsorted)} has no category yet: tap “Why?” to sort it.`,
      ),
      notice: '',
    };
  },

  unusualCharge({ reason, merchantName, amount, date, usual, percent }, say) {
    const paid = `You paid ${say.money(amount)} on ${say.day(date)}.`;
    if (reason === 'large')
      return {
        title: `Larger than usual at ${merchantName}`,
        body: `${paid} A typical charge there is ${say.money(usual)}.`,
        notice: `The charge of ${say.day(date)} is over three times a typical one.`,
      };
    return {
      title: `First payment to ${merchantName}`,
      body: prose(
        paid,
        !!percent && `That is ${percent}% of a usual month.`,
        (percent ?? 0) >= 10 &&
          'If it was a one-off, mark it so, and your usual month leaves it out.',
      ),
      notice: `It left on ${say.day(date)}, and is large for you.`,
    };
  },

  categoryRise: rise,
  driftingMerchant: rise,
  weeklyWatch: rise,

  weeklyWin: ({ subject, range, spent, usual }, say) => ({
    title:
      subject.category === 'cash'
        ? 'Less cash taken out'
        : `Less spent ${where(subject, say)}`,
    body: prose(
      `From ${span(range, say)} you spent ${spent > 0 ? say.roundedMoney(spent) : 'nothing'}, against a usual month of ${say.roundedMoney(usual)}.`,
      gain('Kept up and saved, the difference', say),
    ),
    notice: `The 30 days to ${say.day(range.to)} were well under your usual month.`,
  }),

  weeklyMove({ step, range, was }, say) {
    const about = say.roundedMoney;
    const subject = step.subject ?? { category: 'other', merchant: null };
    const percent = Math.round((100 * step.monthly) / step.usual);
    const year = about(roundMoney(step.monthly * 12));
    const isCap = step.kind === 'cap';
    return {
      title: isCap
        ? subject.category === 'cash'
          ? 'Try taking out a little less cash'
          : `Try a little less ${where(subject, say)}`
        : step.kind === 'cancel'
          ? `Still using ${subjectName(subject, say)}?`
          : steps.name(step, say),
      body: prose(
        isCap
          ? `From ${span(range, say)} it ran at about ${about(step.usual)} a month. Spending ${percent}% less frees ${year} a year.`
          : `${steps.detail(step, say)} That is ${year} a year.`,
        !!was && `When we last suggested it, a month was ${about(was)}.`,
        gain('Saving it', say),
      ),
      notice: isCap
        ? `It is one of your steadiest costs, and ${percent}% less adds up over a year.`
        : 'It comes back every month, so it adds up over a year.',
    };
  },

  payChange({ change, payer, since, before, after, each = after }, say) {
    const about = say.roundedMoney;
    const by = about(money(Math.abs(after - before)));
    const means =
      after > before
        ? gain('Saving half of the rise', say)
        : loss('Unless spending follows, that', say);
    if (change === 'stopped')
      return {
        title: `No pay from ${payer} has come in`,
        body: prose(
          `About ${about(before)} a month used to, and the next was due on ${say.day(since)}. If it goes to another account now, add that one.`,
          !!say.goal &&
            `If it has stopped, ${say.goal} can wait: you can move its date.`,
        ),
        notice: `It was due on ${say.day(since)}.`,
      };
    if (change === 'newPayer')
      return {
        title: `Your pay now comes from ${payer}`,
        body: prose(
          `Since ${say.day(since)} it has been about ${about(after)} a month, where it was ${about(before)}.`,
          means,
        ),
        notice: `It began on ${say.day(since)}.`,
      };
    return {
      title: change === 'rose' ? 'Your pay is up' : 'Your pay is down',
      body: prose(
        `Since ${say.day(since)}, ${payer} has paid ${about(each)} each time. That is ${by} a month ${change === 'rose' ? 'more' : 'less'} than before.`,
        means,
      ),
      notice: `${payer} has paid ${change === 'rose' ? 'more' : 'less'} twice running, since ${say.day(since)}.`,
    };
  },

  billChange({ change, subject, since, before, after, replaces }, say) {
    const [name, day] = [subjectName(subject, say), say.day(since)];
    const year = say.roundedMoney(money(Math.abs(after - before) * 12));
    const isMore = after > before;
    const means = isMore ? loss('It', say) : gain('Saving it', say);
    const difference =
      after !== before && `That is ${year} a year ${isMore ? 'more' : 'less'}.`;
    if (change === 'ended')
      return {
        title: `${name} has stopped charging`,
        body: prose(
          `Its last ${say.money(before)} left on ${day}, and two charges since have not come.`,
          isNeededBill(subject)
            ? 'If you did not end it, check that it is still being paid.'
            : difference,
          means,
        ),
        notice: `Its last charge was on ${day}.`,
      };
    if (change === 'began')
      return {
        title: replaces
          ? `${name} has taken over from ${replaces}`
          : `A new monthly bill: ${name}`,
        body: prose(
          `It began on ${day} and is ${say.money(after)} a month${replaces ? `, where ${replaces} was ${say.money(before)}` : ''}.`,
          difference,
          means,
        ),
        notice: `It has charged every month since ${day}.`,
      };
    return {
      title: `${name} went ${isMore ? 'up' : 'down'}`,
      body: prose(
        `Since ${day} it has charged ${say.money(after)} a month, where it was ${say.money(before)}.`,
        difference,
        means,
      ),
      notice: `It has charged the new price twice, since ${day}.`,
    };
  },

  newNormal: ({ subject, range, before, after }, say) => ({
    title: `Three months of ${after > before ? 'more' : 'less'} ${subject.category === 'cash' ? 'cash taken out' : `spent ${where(subject, say)}`}`,
    body: prose(
      `From ${span(range, say)} a month averaged ${say.roundedMoney(after)}, against ${say.roundedMoney(before)} before.`,
      `Over a year that is ${say.roundedMoney(money(Math.abs(after - before) * 12))} ${after > before ? 'more' : 'less'}.`,
      after > before ? loss('It', say) : gain('Saving it', say),
    ),
    notice: `Every month since ${say.month(range.from)} has been well ${after > before ? 'above' : 'below'} the ones before.`,
  }),

  billsYear({ on, count, before, after, movers }, say) {
    const way = after > before ? 'more' : 'less';
    const parts = movers.map(
      ({ category, amount }) =>
        `${say.roundedMoney(money(Math.abs(amount)))} ${way} on ${category === 'other' ? 'bills without a category' : noun(category, say)}`,
    );
    return {
      title: `Your bills cost ${way} than a year ago`,
      body: `On ${say.day(on)}, ${count} monthly bills other than taxes came to ${say.roundedMoney(after)}, against ${say.roundedMoney(before)} then. What moved most: ${listOf(parts, say)}.`,
      notice: `We added up all ${count}. See which changed most.`,
    };
  },

  trip: ({ range, spent, fees, largest }, say) => ({
    title: `What ${say.month(range.from)}’s trip came to`,
    body: prose(
      `From ${span(range, say)}, travel and places new to you came to ${say.roundedMoney(spent)}. The largest was ${say.roundedMoney(largest.amount)} to ${largest.name}.`,
      100 * fees >= spent &&
        `Bank fees were ${say.roundedMoney(fees)} of it, which some cards do not charge.`,
      loss('It', say, 'still needs'),
    ),
    notice: `We added up ${span(range, say)}, which looks like time away.`,
  }),
};
