import type { InMinorUnits, SeriesRecord } from '@finance-habit/contract';
import type {
  AddedSeries,
  BillChoices,
  SeriesDecision,
} from '@finance-habit/core/recurring';
import { collection } from '../collection';
import type { Member } from '../member';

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

export function billChoicesOf(member: Member): BillChoices {
  return {
    decisions: member.all(seriesDecisions),
    additions: member.all(seriesAdditions),
  };
}
