import type { LessonProgress, TrackId } from '@finance-habit/core/games';
import { collection } from '../collection';

/** `id` is the lesson's. */
export interface StoredGameProgress extends LessonProgress {
  id: string;
  trackId: TrackId;
}

export const gameProgress = collection<StoredGameProgress>('gameProgress');
