import type { LessonId, TrackId } from '@finance-habit/core/games';

export type QuestionText = [
  prompt: string,
  right: string,
  wrong: string,
  alsoWrong: string,
  explanation: string,
];

export interface LessonText {
  title: string;
  questions: [
    QuestionText,
    QuestionText,
    QuestionText,
    QuestionText,
    QuestionText,
  ];
}

/** Amounts carry no currency, and nothing depends on one country's rules. */
export interface TrackText<Track extends TrackId> {
  title: string;
  lessons: Record<LessonId<Track>, LessonText>;
}
