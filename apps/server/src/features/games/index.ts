import type { gamesApi, Lists } from '@finance-habit/contract';
import {
  afterPlaying,
  answerPosition,
  isPremiumTrack,
  scoreOf,
  TRACK_IDS,
  trackOf,
  TRACKS,
  type TrackId,
} from '@finance-habit/core/games';
import {
  gameProgress,
  type StoredGameProgress,
} from '../../db/collections/games';
import { synced, type Feature } from '../../http/feature';
import { found, premiumRequired } from '../../http/refusal';
import type { Wording } from '../../i18n';
import type { LessonText } from '../../i18n/lessons';

function openTrackOf(lessonId: string, isPremium: boolean): TrackId {
  const trackId = found(trackOf(lessonId));
  if (isPremiumTrack(trackId) && !isPremium) throw premiumRequired();
  return trackId;
}

function lessonText(
  { texts }: Wording,
  trackId: TrackId,
  id: string,
): LessonText {
  const lessons: Record<string, LessonText> = texts.games[trackId].lessons;
  return found(lessons[id]);
}

function present(stored: StoredGameProgress): Lists['gameProgress'] {
  return {
    ...stored,
    lessonId: stored.id,
    premium: isPremiumTrack(stored.trackId),
  };
}

export const gamesFeature: Feature<typeof gamesApi> = {
  handlers: {
    'GET /games': ({ wording }) => ({
      tracks: TRACK_IDS.map((trackId) => ({
        id: trackId,
        title: wording.texts.games[trackId].title,
        lessons: TRACKS[trackId].map((id) => ({
          id,
          title: lessonText(wording, trackId, id).title,
        })),
      })),
    }),

    'GET /games/:id': ({ params: { id }, isPremium, wording }) => {
      const trackId = openTrackOf(id, isPremium);
      const questions = lessonText(wording, trackId, id).questions.map(
        ([prompt, right, wrong, alsoWrong, explanation], index) => {
          const answer = answerPosition(id, index);
          const choices = [wrong, alsoWrong].toSpliced(answer, 0, right);
          return { prompt, choices, answer, explanation };
        },
      );
      return { id, trackId, questions };
    },

    'POST /games/:id/answers': async ({
      params: { id },
      body,
      isPremium,
      now,
      write,
    }) => {
      const trackId = openTrackOf(id, isPremium);
      const score = scoreOf(id, body.answers);
      const saved = await write((draft) => {
        const progress = afterPlaying(
          draft.get(gameProgress, id),
          score,
          now.toISOString(),
        );
        draft.put(gameProgress, { id, trackId, ...progress });
      });
      return present(found(saved.get(gameProgress, id)));
    },
  },
  lists: { gameProgress: synced(gameProgress, present) },
  views: {},
};
