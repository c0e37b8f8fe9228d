/** The first track is free. Ids are stored with members' progress, so they never change. */
export const TRACKS = {
  everyday: ['whereItGoes', 'timing', 'smallLeaks', 'prices'],
  saving: ['cushion', 'goals', 'compounding', 'inflation'],
  borrowing: ['cost', 'cards', 'loans', 'payingDown'],
  future: ['risk', 'fees', 'insurance', 'scams'],
} as const;

export type TrackId = keyof typeof TRACKS;
export type LessonId<Track extends TrackId = TrackId> =
  (typeof TRACKS)[Track][number];

export const TRACK_IDS = Object.keys(TRACKS) as TrackId[];

export function isPremiumTrack(trackId: TrackId): boolean {
  return trackId !== TRACK_IDS[0];
}

export function trackOf(lessonId: string): TrackId | undefined {
  return TRACK_IDS.find((id) =>
    (TRACKS[id] as readonly string[]).includes(lessonId),
  );
}
