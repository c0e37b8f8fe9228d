import {
  monthOf,
  type DayRange,
  type Month,
} from '@finance-habit/core/calendar';
import type { CurrentCompass, Snapshot } from '@finance-habit/core/compass';
import { within } from '@finance-habit/core/ledger';
import { collection, single } from '../collection';
import type { Member } from '../member';

export interface CompassMonth {
  id: Month;
  /** One for each covered day, oldest first. */
  snapshots: Snapshot[];
}

export const compass = single<CurrentCompass>('compass');
export const compassMonths = collection<CompassMonth>('compassMonths');

/** Oldest first. */
export function storedSnapshots(member: Member, range?: DayRange): Snapshot[] {
  const months = member
    .all(compassMonths)
    .filter(
      ({ id }) =>
        !range || (id >= monthOf(range.from) && id <= monthOf(range.to)),
    );
  const snapshots = ([] as Snapshot[]).concat(
    ...months.map((month) => month.snapshots),
  );
  return range ? within(snapshots, range) : snapshots;
}
