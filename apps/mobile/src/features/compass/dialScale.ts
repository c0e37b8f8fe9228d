import {
  DRIFTING_PERCENT,
  ON_TRACK_PERCENT,
  type CompassState,
} from '@finance-habit/core/compass';

/** Angles are degrees clockwise from straight up. */
export const DIAL_END = 112;
const DRIFT_EDGE = 26;

export const ARCS: Record<CompassState, [from: number, to: number]> = {
  on_track: [-DIAL_END, -DRIFT_EDGE],
  drifting: [-DRIFT_EDGE, DRIFT_EDGE],
  off_course: [DRIFT_EDGE, DIAL_END],
};

const ON_TRACK = ON_TRACK_PERCENT / 100;
const DRIFTING = DRIFTING_PERCENT / 100;
/** A ratio this far past a threshold points halfway along the outer arc. */
const HALFWAY = 0.22;

/** The outer arcs compress towards their ends, so that any ratio has a place and every change shows. */
export function angleOf(ratio: number): number {
  const outward = (distance: number): number =>
    DRIFT_EDGE + ((DIAL_END - DRIFT_EDGE) * distance) / (distance + HALFWAY);
  if (ratio <= ON_TRACK) return -outward(ON_TRACK - ratio);
  if (ratio > DRIFTING) return outward(ratio - DRIFTING);
  return DRIFT_EDGE * ((2 * (ratio - ON_TRACK)) / (DRIFTING - ON_TRACK) - 1);
}

/** Relative to the dial's centre. */
export function pointAt(angle: number, radius: number): string {
  const radians = (angle * Math.PI) / 180;
  return `${radius * Math.sin(radians)},${-radius * Math.cos(radians)}`;
}

export function arcPath(from: number, to: number, radius: number): string {
  const isLong = to - from > 180 ? 1 : 0;
  return `M${pointAt(from, radius)}A${radius},${radius} 0 ${isLong} 1 ${pointAt(to, radius)}`;
}
