import type { CompassRecord, SnapshotRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import { ratioDecimals, type CompassState } from '@finance-habit/core/compass';
import type { Catalogue, Format } from '@/i18n';
import type { Look } from '@/theme';

export const STATE_LOOK: Record<CompassState, Look> = {
  on_track: { tone: 'green', icon: 'checkmark-circle' },
  drifting: { tone: 'amber', icon: 'trending-up' },
  off_course: { tone: 'red', icon: 'warning' },
};
export const CALM_LOOK: Look = { tone: 'neutral', icon: 'time-outline' };
const UNRATED_LOOK: Look = { tone: 'blue', icon: 'compass-outline' };

/** A calm day keeps its state and loses its colour. */
export function lookOf({
  state,
  calm,
}: Pick<SnapshotRecord, 'state'> & { calm?: boolean }): Look {
  if (calm) return CALM_LOOK;
  return state ? STATE_LOOK[state] : UNRATED_LOOK;
}

/** The headline's colour, which goes once the data is stale. */
export function verdictLook({ rating, stale }: CompassRecord): Look {
  const look = lookOf({ state: rating });
  return stale ? { ...look, tone: 'neutral' } : look;
}

export function ratioText(
  { state, ratio }: Pick<SnapshotRecord, 'state' | 'ratio'>,
  format: Format,
): string {
  if (state === null || ratio === null) return '';
  return format.number(ratio, ratioDecimals(ratio, state));
}

export function smallPrint(
  compass: CompassRecord,
  { compass: text }: Catalogue,
  format: Format,
): string[] {
  const { state, muted, early, leftOut, date, today } = compass;
  const hasRatio = state && !muted && monthOf(date) === monthOf(today);
  return [
    ...(hasRatio ? [text.ratio(ratioText(compass, format))] : []),
    ...(early ? [text.early] : []),
    ...leftOut.map(text.leftOut),
  ];
}

/** The state and ratio, as a screen reader says them. */
export function spokenRating(
  snapshot: SnapshotRecord,
  { compass: text }: Catalogue,
  format: Format,
): string[] {
  if (snapshot.state === null) return [];
  return [
    text.states[snapshot.state],
    text.spokenRatio(ratioText(snapshot, format)),
    ...(snapshot.calm ? [text.calm] : []),
  ];
}
