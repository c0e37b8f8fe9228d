import {
  monthShare,
  type Cause,
  type CurrentCompass,
} from '@finance-habit/core/compass';
import type { Wording } from '../../i18n';

/** The one line under the dial. */
export function compassReason(
  { reason, date, spent }: CurrentCompass,
  wording: Wording,
): string {
  const { roundedMoney: money, month } = wording;
  const texts = wording.texts.compass;
  switch (reason.kind) {
    case 'learning':
      return texts.learning(reason.daysLeft);
    case 'belowPace':
      return texts.belowPace(money(reason.amount));
    case 'inflatedAverage': {
      const { name, amount, month: when } = reason.oneOff;
      const text = reason.isDecisive ? texts.onlyInflated : texts.inflated;
      return text(money(amount), name, month(when));
    }
    case 'billDue':
      return texts.billDue(money(reason.amount), reason.name);
    case 'spendsMoreLater':
      return texts.spendsMoreLater(money(reason.forecast));
    case 'billEarly': {
      const finish = reason.isUsual ? texts.nearUsual : texts.belowUsual;
      return `${texts.billEarly(reason.name)} ${finish(money(reason.finish))}`;
    }
    case 'roughUsual':
    case 'above': {
      const ending =
        monthShare(date) === 1
          ? texts.comesTo(money(spent))
          : texts.headingFor(money(reason.forecast));
      const why =
        reason.kind === 'above'
          ? causeText(reason.cause, wording)
          : texts.roughUsual;
      return `${why} ${ending}`;
    }
    default:
      return texts[reason.kind];
  }
}

function causeText(cause: Cause | null, wording: Wording): string {
  const texts = wording.texts.compass;
  if (!cause) return texts.aboveOverall;
  const amount = wording.roundedMoney(cause.amount);
  if (cause.category === null)
    return texts.billsAbove(amount, cause.name ?? '');
  if (cause.name !== null) return texts.purchase(amount, cause.name);
  if (cause.category === 'people') return texts.peopleAbove(amount);
  if (cause.category === 'cash') return texts.cashAbove(amount);
  return cause.category === 'other'
    ? texts.uncategorisedAbove(amount)
    : texts.categoryAbove(
        wording.category(cause.category).toLowerCase(),
        amount,
      );
}
