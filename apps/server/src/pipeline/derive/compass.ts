import {
  addDays,
  earlierDay,
  eachMonth,
  monthOf,
  monthRange,
  overlapOf,
  type Day,
} from '@finance-habit/core/calendar';
import {
  compassReader,
  currentCompass,
  isOnlyRelabelled,
  snapshotsOver,
  type Snapshot,
} from '@finance-habit/core/compass';
import { groupBy } from '@finance-habit/core/ledger';
import { isDeepStrictEqual } from 'node:util';
import { breather } from '../../db/breathe';
import { compass, compassMonths } from '../../db/collections/compass';
import { seriesDecisions } from '../../db/collections/series';
import type { Draft } from '../../db/draft';
import { Member } from '../../db/member';
import { firstDayOf } from '../changedFrom';
import type { Derivation } from '../derivation';

export async function deriveCompass(derivation: Derivation): Promise<void> {
  const { draft, history, today } = derivation;
  if (history.asOf === null) {
    draft.replaceAll(compassMonths, []);
    return draft.set(compass, null);
  }
  const to = earlierDay(history.asOf, today);
  const range = { from: earlierDay(staleFrom(derivation) ?? to, to), to };
  const read = compassReader(history, range, draft.all(seriesDecisions));
  const breathe = breather();
  const fresh: Snapshot[] = [];
  const months = eachMonth(monthOf(range.from), monthOf(to)).map(monthRange);
  for (const days of overlapOf(months, [range])) {
    fresh.push(...snapshotsOver(read, days));
    await breathe();
  }
  replaceSnapshots(draft, range.from, fresh);
  draft.set(compass, currentCompass(read(to), today));
}

/** The first day whose snapshot is missing or may be wrong. */
function staleFrom({ draft, changedFrom }: Derivation): Day | null {
  const saved = new Member(draft.snapshot);
  const latest = draft.view(compass)?.date;
  if (
    !latest ||
    saved.currency !== draft.currency ||
    !isDeepStrictEqual(saved.all(seriesDecisions), draft.all(seriesDecisions))
  ) {
    return firstDayOf(draft.ledger);
  }
  const next = addDays(latest, 1);
  if (changedFrom === null || changedFrom >= next) return next;
  const isUnmoved =
    isDeepStrictEqual(saved.ledger.accounts, draft.ledger.accounts) &&
    isOnlyRelabelled(saved.ledger.rows, draft.ledger.rows);
  return isUnmoved ? next : changedFrom;
}

/** Whatever was stored from `from` on gives way to `fresh`. */
function replaceSnapshots(
  draft: Draft,
  from: Day,
  fresh: readonly Snapshot[],
): void {
  const touched = draft
    .all(compassMonths)
    .filter(({ id }) => id >= monthOf(from));
  const kept = touched[0]?.snapshots.filter(({ date }) => date < from) ?? [];
  for (const { id } of touched) draft.remove(compassMonths, id);
  const months = groupBy([...kept, ...fresh], ({ date }) => monthOf(date));
  for (const [id, snapshots] of months) {
    draft.put(compassMonths, { id, snapshots });
  }
}
