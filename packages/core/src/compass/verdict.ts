import { addMonths, countDays, covers, monthOf, monthRange } from '../calendar';
import { isFresh } from '../ledger';
import type { CashOutlook } from './cash';
import type { Situation } from './current';
import { gapsOf, type Gap } from './gaps';
import { monthEndOf, type MonthEnd } from './monthEnds';
import { monthVerdictOf, type MonthVerdict } from './monthVerdict';
import { finishOf, monthShare, type CompassState } from './pace';
import { isRated, type CompassReader, type Reading } from './reading';
import { roughly } from './rounding';
import { LEARNING_DAYS } from './usualMonth';

/** The one thing that Home says. */
export type Verdict =
  | MonthVerdict
  | { kind: 'learning'; daysLeft: number }
  | { kind: 'missingDays'; gaps: Gap[] }
  | { kind: 'noUsual' }
  | { kind: 'question' }
  | { kind: 'stale' }
  | { kind: 'cash'; cash: CashOutlook }
  /** With `isLikely`, the month is over but its last days have no data yet. */
  | { kind: 'ended'; end: MonthEnd; isLikely: boolean };

export function verdictOf(
  read: CompassReader,
  reading: Reading,
  situation: Situation,
): Verdict {
  const verdict = judged(read, reading, situation);
  const rating = ratingOf(verdict, reading.pace?.state ?? null);
  const isAlarm =
    rating !== null && rating !== 'on_track' && verdict.kind !== 'cash';
  // An alarm that one answer could silence waits for that answer.
  return isAlarm &&
    situation.isInQuestion &&
    isFresh(reading.day, situation.today)
    ? { kind: 'question' }
    : verdict;
}

function judged(
  read: CompassReader,
  reading: Reading,
  { today, cash }: Situation,
): Verdict {
  const { day, known } = reading;
  const isStale = !isFresh(day, today);
  if (!reading.usual) {
    return {
      kind: 'learning',
      daysLeft: LEARNING_DAYS - countDays(known.covered),
    };
  }
  if (cash?.isShort && !isStale) return { kind: 'cash', cash };
  if (!reading.outlook)
    return { kind: 'missingDays', gaps: gapsOf(known, day) };
  if (!isRated(reading)) return { kind: 'noUsual' };

  const month = monthOf(day);
  const isOver = monthShare(day) === 1;
  if (isStale) {
    const last = isOver ? month : addMonths(month, -1);
    const end =
      covers(known.covered, monthRange(last)) && monthEndOf(read, last);
    return end && end.state
      ? { kind: 'ended', end, isLikely: false }
      : { kind: 'stale' };
  }
  if (month === monthOf(today)) return monthVerdictOf(reading);
  const { spent, usual, outlook } = reading;
  if (isOver && usual.months[0]) {
    return { kind: 'ended', end: monthEndOf(read, month), isLikely: false };
  }
  const end = {
    month,
    spent: roughly(outlook.forecast, spent),
    average: usual.average,
    state: finishOf(outlook.forecast, usual),
    ratio: null,
    cause: null,
    midMonthForecast: null,
  };
  return { kind: 'ended', end, isLikely: true };
}

/** How the headline rates things, which gives it its colour. Null when it passes no judgement. */
export function ratingOf(
  verdict: Verdict,
  state: CompassState | null,
): CompassState | null {
  switch (verdict.kind) {
    case 'cash':
      return 'off_course';
    case 'ended':
      return verdict.end.state;
    case 'finish':
      return verdict.finish;
    case 'question':
    case 'stale':
    case 'roughUsual':
      return null;
    default:
      return state;
  }
}
