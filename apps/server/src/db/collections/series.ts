import type { InMinorUnits, SeriesRecord } from '@finance-habit/contract';
import type {
  AddedSeries,
  SeriesDecision,
} from '@finance-habit/core/recurring';
import { collection } from '../collection';

export type StoredSeries = InMinorUnits<SeriesRecord>;

export interface StoredDecision extends SeriesDecision {
  id: string;
}

export interface StoredAddition extends AddedSeries {
  isIgnored: boolean;
}

/** Derived: the series that are alive. */
export const series = collection<StoredSeries>('series');

export const seriesDecisions = collection<StoredDecision>('seriesDecisions', {
  earned: true,
});

export const seriesAdditions = collection<StoredAddition>('seriesAdditions', {
  earned: true,
});
