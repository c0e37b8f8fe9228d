import {
  CHOICES_A_QUESTION,
  QUESTIONS_A_LESSON,
  TRACK_IDS,
} from '@finance-habit/core/games';
import { z } from 'zod';
import { id, instant } from '../fields';
import type { Subject } from '../subject';

const trackId = z.enum(TRACK_IDS);
const choice = z
  .number()
  .int()
  .min(0)
  .max(CHOICES_A_QUESTION - 1);

const track = z.object({
  id: trackId,
  title: z.string(),
  lessons: z.array(z.object({ id, title: z.string() })),
});

const quiz = z.object({
  id,
  trackId,
  questions: z.array(
    z.object({
      prompt: z.string(),
      choices: z.array(z.string()),
      answer: choice,
      explanation: z.string(),
    }),
  ),
});

/** `id` is the lesson's. */
const gameProgress = z.object({
  id,
  trackId,
  lessonId: id,
  bestScore: z.number(),
  completedAt: instant,
  premium: z.boolean(),
});

export type GameTrack = z.infer<typeof track>;
export type GameQuiz = z.infer<typeof quiz>;

export const gamesApi = {
  routes: {
    'GET /games': {
      summary: 'List the tracks and their lessons',
      access: 'member',
      output: z.object({ tracks: z.array(track) }),
    },
    'GET /games/:id': {
      summary: "A lesson's questions. Past the first track it needs premium",
      access: 'member',
      output: quiz,
    },
    'POST /games/:id/answers': {
      summary:
        'Score a finished lesson, and keep the best score. Past the first track it needs premium',
      access: 'member',
      body: z.object({ answers: z.array(choice).length(QUESTIONS_A_LESSON) }),
      output: gameProgress,
    },
  },
  lists: { gameProgress },
  views: {},
} satisfies Subject;
