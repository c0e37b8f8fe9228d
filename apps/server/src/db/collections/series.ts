import type { InMinorUnits, SeriesRecord } from '@finance-habit/contract';
import type { SeriesDecision } from '@finance-habit/core/recurring';
import { collection } from '../collection';

export type StoredSeries = InMinorUnits<SeriesRecord>;

export interface StoredDecision extends SeriesDecision {
  id: string;
}

/** Derived: the series that are alive. */
export const series = collection<StoredSeries>('series');

export const seriesDecisions = collection<StoredDecision>('seriesDecisions', {
  earned: true,
});
