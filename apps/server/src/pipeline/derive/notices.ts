import { daysBetween, type Day } from '@finance-habit/core/calendar';
import { clockOf, planDelivery, timeOfDay } from '@finance-habit/core/notices';
import { checkUp } from '../../db/collections/checkUp';
import {
  noticeLog,
  noticePrefs,
  noticePrefsOf,
  notices,
  type SettledNotice,
  type StoredNotice,
} from '../../db/collections/notices';
import type { Derivation } from '../derivation';
import { instantAt, localTime } from '../localTime';
import { raisedNotices } from '../notices';

/** A phone that syncs later than this has missed the notice. */
const LISTED_DAYS = 2;
/** Longer than any notice's id repeats: the compass's lasts a month. */
const REMEMBERED_DAYS = 35;

/** Plans every queued notice afresh, so that one no longer true is withdrawn and a more important one takes its slot. */
export function deriveNotices(derivation: Derivation): void {
  const { draft, history, now } = derivation;
  const { timezone } = draft.profile;
  // The wall clock, not `today`, which runs ahead of it after travelling west.
  const clock = localTime(now, timezone);
  const local = { day: clock.day, time: timeOfDay(clock.hour, clock.minute) };
  const age = ({ day }: { day: Day }): number => daysBetween(day, local.day);
  const prefs = noticePrefsOf(draft);
  const raised = raisedNotices(derivation).filter(({ type }) => prefs[type]);
  const raisedIds = new Set(raised.map(({ id }) => id));

  const log = draft.view(noticeLog);
  const settled = new Map(log?.settled.map((one) => [one.id, one]));
  const settle = (notice: SettledNotice): unknown =>
    settled.set(notice.id, notice);
  const due = draft
    .all(notices)
    .filter(({ deliverAt }) => Date.parse(deliverAt) <= now.getTime());
  for (const { id, day } of due) settle({ id, day, delivered: true });

  const hasData = history.asOf !== null;
  const isAnswering =
    draft.saved.view(checkUp)?.dueSince === draft.profile.today &&
    draft.saved.ledger.rows.length === draft.ledger.rows.length;
  if (hasData && (!log?.hasData || isAnswering)) {
    // A first link pushes nothing, and nor do the answers to its check-up.
    for (const { id, notBefore } of raised) {
      if (notBefore && notBefore.day > local.day) continue;
      settle({ id, day: local.day, delivered: false });
    }
  }

  const listed = due.filter(
    (notice) => raisedIds.has(notice.id) && age(notice) < LISTED_DAYS,
  );
  const plan = planDelivery(
    raised.filter(({ id }) => !settled.has(id)),
    local,
    prefs,
    [...settled.values()].filter((one) => one.delivered).map((one) => one.day),
  );
  for (const { notice, slot } of plan) {
    const { notBefore, canWait, ...content } = notice;
    if (!slot) {
      if (!canWait) settle({ id: notice.id, day: local.day, delivered: false });
      continue;
    }
    const { hours, minutes } = clockOf(slot.time);
    const at = instantAt(slot.day, timezone, hours, minutes);
    const deliverAt = new Date(Math.max(at, now.getTime())).toISOString();
    listed.push({
      ...content,
      day: slot.day,
      deliverAt,
    } satisfies StoredNotice);
  }

  draft.set(noticePrefs, prefs);
  draft.replaceAll(notices, listed);
  draft.set(noticeLog, {
    hasData,
    settled: [...settled.values()].filter(
      // One that was never shown and is no longer true is forgotten, so that it can be told if it comes true.
      (one) =>
        raisedIds.has(one.id) || (one.delivered && age(one) < REMEMBERED_DAYS),
    ),
  });
}
