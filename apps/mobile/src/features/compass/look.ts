import type { CompassRecord, SnapshotRecord } from '@finance-habit/contract';
import {
  LEARNING_DAYS,
  ratioDecimals,
  type CompassState,
} from '@finance-habit/core/compass';
import type { Catalogue, Format } from '@/i18n';
import type { Look } from '@/theme';

export const STATE_LOOK: Record<CompassState, Look> = {
  on_track: { tone: 'green', icon: 'checkmark-circle' },
  drifting: { tone: 'amber', icon: 'trending-up' },
  off_course: { tone: 'red', icon: 'warning' },
};
export const CALM_LOOK: Look = { tone: 'neutral', icon: 'time-outline' };
const UNRATED_LOOK: Look = { tone: 'blue', icon: 'compass-outline' };

type Rating = Pick<SnapshotRecord, 'state'> &
  Partial<Pick<CompassRecord, 'calm' | 'stale'>>;

/** A calm or stale reading keeps its words and loses its colour. */
export function lookOf({ state, calm, stale }: Rating): Look {
  if (calm) return CALM_LOOK;
  const look = state ? STATE_LOOK[state] : UNRATED_LOOK;
  return stale ? { ...look, tone: 'neutral' } : look;
}

export function ratioText(
  { state, ratio }: Pick<SnapshotRecord, 'state' | 'ratio'>,
  format: Format,
): string {
  if (state === null || ratio === null) return '';
  return format.number(ratio, ratioDecimals(ratio, state));
}

/** The figure at the dial's centre and its unit. Empty when it has none. */
export function dialWords(
  compass: CompassRecord,
  { compass: text }: Catalogue,
  format: Format,
): string[] {
  if (compass.state)
    return [`${ratioText(compass, format)}×`, text.ofUsualPace];
  if (compass.learnedDays === null) return [];
  return [String(compass.learnedDays), text.ofDays(LEARNING_DAYS)];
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
