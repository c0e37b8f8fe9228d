import type { CompassRecord, InMinorUnits } from '@finance-habit/contract';
import { addMonths, monthOf } from '@finance-habit/core/calendar';
import {
  LEARNING_DAYS,
  type Allowance,
  type CurrentCompass,
} from '@finance-habit/core/compass';
import type { Wording } from '../../i18n';
import { verdictText } from './verdict';

export function presentCompass(
  current: CurrentCompass,
  wording: Wording,
): InMinorUnits<CompassRecord> {
  const { verdict, allowance } = current;
  const { kind } = verdict;
  const isUnrated =
    kind === 'learning' || kind === 'missingDays' || kind === 'noUsual';
  const amount = kind === 'question' ? null : allowance?.perDay;
  const daily =
    allowance && amount
      ? { amount, note: dailyNote(current, allowance, wording) }
      : null;
  return {
    ...current,
    ...verdictText(current, wording),
    advice: daily
      ? wording.texts.compass.about(
          wording.roundedMoney(daily.amount),
          daily.note,
        )
      : adviceWithoutFigure(current, wording),
    left: allowance && allowance.left,
    daysLeft: allowance && allowance.daysLeft,
    daily,
    unrated: isUnrated ? kind : null,
    learnedDays: kind === 'learning' ? LEARNING_DAYS - verdict.daysLeft : null,
  };
}

function dailyNote(
  { date, today, state, calm, verdict }: CurrentCompass,
  { target, limitedBy }: Allowance,
  { texts, month }: Wording,
): string {
  const { daily } = texts.compass;
  if (limitedBy) return daily[limitedBy];
  if (monthOf(date) !== monthOf(today))
    return daily.newMonth(month(monthOf(today)));
  if (target === 'drifting') return daily.limit;
  if (calm || verdict.kind === 'finish') return daily.finish;
  return state === 'on_track' ? daily.stay : daily.back;
}

function adviceWithoutFigure(
  { verdict, allowance, today, rating }: CurrentCompass,
  { texts, day }: Wording,
): string | null {
  if (verdict.kind === 'cash') return texts.compass.moveMoney;
  const isLost = allowance && rating !== null && rating !== 'on_track';
  return isLost && verdict.kind !== 'ended'
    ? texts.compass.freshStart(day(`${addMonths(monthOf(today), 1)}-01`))
    : null;
}
