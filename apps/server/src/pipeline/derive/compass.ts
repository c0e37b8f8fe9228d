import {
  addDays,
  coversDay,
  earlierDay,
  joinRanges,
  monthOf,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import {
  compassReader,
  movedDays,
  readsAlike,
  snapshotsOver,
  type Snapshot,
} from '@finance-habit/core/compass';
import { byDate, groupBy, LAST_DAY } from '@finance-habit/core/ledger';
import { isDeepStrictEqual } from 'node:util';
import { compass, compassMonths } from '../../db/collections/compass';
import { billChoicesOf } from '../../db/collections/series';
import type { Draft } from '../../db/draft';
import { firstDayOf } from '../changedFrom';
import type { Derivation } from '../derivation';
import { editedRows } from '../editedRows';

export function deriveCompass(derivation: Derivation): void {
  const { draft, history, today } = derivation;
  if (history.asOf === null) return draft.replaceAll(compassMonths, []);
  const to = earlierDay(history.asOf, today);
  const stale = staleDays(derivation, to);
  const choices = billChoicesOf(draft);
  const fresh = stale.flatMap((range) =>
    snapshotsOver(compassReader(history, range, choices), range),
  );
  replaceSnapshots(draft, [...stale, { from: to, to: LAST_DAY }], fresh);
}

/** The days whose snapshots are missing or may be wrong, oldest first. They always end with `to`. */
function staleDays(derivation: Derivation, to: Day): DayRange[] {
  const { draft, history, changedFrom } = derivation;
  const since = (day: Day | null): DayRange => ({
    from: earlierDay(day ?? to, to),
    to,
  });
  const latest = draft.view(compass)?.date;
  const choices = billChoicesOf(draft);
  if (
    !latest ||
    draft.saved.currency !== draft.currency ||
    !isDeepStrictEqual(billChoicesOf(draft.saved), choices)
  ) {
    return [since(firstDayOf(draft.ledger))];
  }
  const missing = since(addDays(latest, 1));
  if (changedFrom === null) return [missing];
  const edited = editedRows(draft, readsAlike);
  const moved = edited
    ? movedDays(
        { before: draft.saved.history, after: history, changed: edited },
        choices,
        to,
      )
    : since(changedFrom);
  return joinRanges(moved ? [moved, missing] : [missing]);
}

/** Whatever was stored for the `stale` days gives way to `fresh`. */
function replaceSnapshots(
  draft: Draft,
  stale: readonly DayRange[],
  fresh: readonly Snapshot[],
): void {
  const touched = draft
    .all(compassMonths)
    .filter(({ id }) =>
      stale.some(({ from, to }) => monthOf(from) <= id && id <= monthOf(to)),
    );
  const kept = touched.flatMap(({ snapshots }) =>
    snapshots.filter(({ date }) => !coversDay(stale, date)),
  );
  for (const { id } of touched) draft.remove(compassMonths, id);
  const all = [...kept, ...fresh].sort(byDate);
  for (const [id, snapshots] of groupBy(all, ({ date }) => monthOf(date))) {
    draft.put(compassMonths, { id, snapshots });
  }
}
