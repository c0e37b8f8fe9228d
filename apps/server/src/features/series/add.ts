import { isSpending } from '@finance-habit/core/ledger';
import {
  latestOf,
  plannedSeries,
  type AddedSeries,
} from '@finance-habit/core/recurring';
import { seriesAdditions } from '../../db/collections/series';
import type { Draft } from '../../db/draft';
import { found, refusal } from '../../http/refusal';

const MAX_ADDED = 50;

/** Adding the same payment again changes its cadence. */
export function addSeries(draft: Draft, added: AddedSeries): void {
  const { history, ledger } = draft;
  const row = found(ledger.rows.find(({ id }) => id === added.id));
  if (
    row.pending ||
    row.merchantKey === '' ||
    !isSpending(row) ||
    row.currency !== history.currency
  ) {
    throw refusal(400, 'invalid', (texts) => texts.series.notACharge);
  }
  const others = draft.all(seriesAdditions).filter(({ id }) => id !== added.id);
  const planned = plannedSeries(history, others);
  const made = plannedSeries(history, [...others, added]).find(
    ({ id, isAdded }) => isAdded && id === added.id,
  );
  const last = made ? latestOf(made.charges) : row;
  if (planned.some(({ charges }) => charges.includes(last))) {
    throw refusal(409, 'exists', (texts) => texts.series.planned);
  }
  if (!made) throw refusal(400, 'invalid', (texts) => texts.series.stopped);
  // Those that have lapsed make room.
  const kept = others.filter(({ id }) => planned.some((one) => one.id === id));
  if (kept.length >= MAX_ADDED) {
    throw refusal(400, 'too_many', (texts) => texts.series.tooMany(MAX_ADDED));
  }
  draft.replaceAll(seriesAdditions, [...kept, { ...added, isIgnored: false }]);
}
