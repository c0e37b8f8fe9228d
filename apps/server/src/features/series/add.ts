import {
  addedSeries,
  latestOf,
  type AddedSeries,
} from '@finance-habit/core/recurring';
import { series, seriesAdditions } from '../../db/collections/series';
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
    !history.spending.includes(row)
  ) {
    throw refusal(400, 'invalid', (texts) => texts.series.notACharge);
  }
  const made = addedSeries(added, history);
  const others = draft
    .all(series)
    .filter((one) => one.added && one.id !== added.id);
  const isPlanned =
    !made ||
    others.some((one) =>
      one.transactionIds.includes(latestOf(made.charges).id),
    );
  if (isPlanned) throw refusal(409, 'exists', (texts) => texts.series.planned);
  if (made.nextDates.length === 0) {
    throw refusal(400, 'invalid', (texts) => texts.series.stopped);
  }
  if (others.length >= MAX_ADDED) {
    throw refusal(400, 'too_many', (texts) => texts.series.tooMany(MAX_ADDED));
  }
  // Those that have lapsed, or been detected since, make room.
  const kept = draft
    .all(seriesAdditions)
    .filter(({ id }) => others.some((one) => one.id === id));
  draft.replaceAll(seriesAdditions, [...kept, { ...added, isIgnored: false }]);
}
