import type {
  CashOutlook,
  Cause,
  CompassState,
  CurrentCompass,
  MonthEnd,
  Verdict,
  Why,
} from '@finance-habit/core/compass';
import { roughly } from '@finance-habit/core/compass';
import { money, type Money } from '@finance-habit/core/money';
import type { Wording } from '../../i18n';
import { subjectOf } from '../../i18n/cause';

export interface VerdictText {
  headline: string;
  reason: string;
}

/** The headline on the dial and the one sentence under it. */
export function verdictText(
  current: CurrentCompass,
  say: Wording,
): VerdictText {
  const { verdict, goalName, date, cash } = current;
  const { roundedMoney: amount, day } = say;
  const text = say.texts.compass;
  const state = text.states[current.state ?? 'on_track'];
  const usual = amount(roughly(current.average ?? 0));
  const said = (headline: string, reason: string): VerdictText => ({
    headline,
    reason,
  });
  switch (verdict.kind) {
    case 'learning':
      return said(text.learning, text.learningFor(verdict.daysLeft));
    case 'missingDays':
      return said(text.waiting, missingText(verdict, say));
    case 'noUsual':
      return said(text.noUsual, text.noUsualYet);
    case 'question':
      return said(text.question, text.dependsOnAnswer(state));
    case 'stale':
      return said(text.stale, text.endsOn(day(date)));
    case 'cash':
      return cashText(verdict.cash, say);
    case 'ended':
      return monthResult(verdict.end, say, verdict.isLikely);
    case 'onTrack': {
      const { spare, forecast } = verdict;
      const isOffered =
        spare && goalName && (!cash || cash.low - cash.floor >= spare);
      return said(
        state,
        isOffered
          ? text.spare(amount(spare), goalName)
          : text.headingFor(amount(forecast), usual),
      );
    }
    case 'inflatedAverage': {
      const { name, amount: paid, month } = verdict.oneOff;
      return said(state, text.inflated(amount(paid), name, say.month(month)));
    }
    case 'billDue':
      return said(
        text.soFar,
        text.billDue(amount(verdict.amount), verdict.name),
      );
    case 'spendsMoreLater':
      return said(text.soFar, text.moreLater(amount(verdict.forecast), usual));
    case 'finish': {
      const { finish, isLighter, over, why } = verdict;
      const settled = isLighter ? text.lighterMonth : text.usualMonth;
      return said(
        finish === 'on_track' ? settled : text.overUsual(amount(over)),
        text.onPaper(state, whyText(why, say)),
      );
    }
    case 'warning':
      return said(state, sentence(whyText(verdict.why, say)));
    case 'roughUsual':
      return said(text.tooEarly, text.onPaper(state, text.roughUsual));
  }
}

/** How a finished month ended. It must have a state. */
export function monthResult(
  { month, state, spent, average, cause }: MonthEnd,
  say: Wording,
  isLikely: boolean = false,
): VerdictText {
  const text = say.texts.compass;
  const [total, usual] = [spent, average as Money].map((one) =>
    say.roundedMoney(one),
  ) as [string, string];
  const ending = text.endings[state as CompassState];
  const isLighter = spent < (average as Money);
  const why =
    cause && (isLighter || state !== 'on_track')
      ? causeText(cause, say, true)
      : null;
  return {
    headline: sentence(
      (isLikely ? text.likelyEnded : text.ended)(say.month(month), ending),
      '',
    ),
    reason: isLikely
      ? text.likelyCameTo(total, usual)
      : text.cameTo(total, usual, why),
  };
}

function cashText(cash: CashOutlook, say: Wording): VerdictText {
  const text = say.texts.compass;
  const low = say.roundedMoney(cash.low);
  return {
    headline: cash.floor < 0 ? text.deeperThanUsual : text.shortOfPayday,
    reason: text.couldFall(low.replace('-', '−'), say.day(cash.lowOn)),
  };
}

function missingText(
  { gaps }: Verdict & { kind: 'missingDays' },
  say: Wording,
): string {
  const text = say.texts.compass;
  return text.missing(
    gaps.map(({ accountName, from, to }) =>
      text.gap(accountName, say.day(from), from === to ? null : say.day(to)),
    ),
  );
}

function whyText({ bill, causes }: Why, say: Wording): string {
  const text = say.texts.compass;
  const [cause, other] = causes;
  const first = bill
    ? text.billLeft(bill.name, say.day(bill.paidOn))
    : cause && causeText(cause, say, false);
  const second = bill ? cause : other;
  if (!first || !second) return first ?? text.aboveOverall;
  const plus = second.kind === 'purchase' ? text.plusPurchase : text.plusAbove;
  return plus(first, say.roundedMoney(second.amount), subjectOf(second, say));
}

function causeText(cause: Cause, say: Wording, isPast: boolean): string {
  const text = say.texts.compass;
  if (cause.amount < 0) {
    return text.below(
      say.roundedMoney(money(-cause.amount)),
      subjectOf(cause, say),
    );
  }
  const words = cause.kind === 'purchase' ? text.purchase : text.above;
  return words(say.roundedMoney(cause.amount), subjectOf(cause, say), isPast);
}

function sentence(words: string, end: string = '.'): string {
  return words.charAt(0).toUpperCase() + words.slice(1) + end;
}
