export const QUESTIONS_A_LESSON = 5;
export const CHOICES_A_QUESTION = 3;

export interface LessonProgress {
  bestScore: number;
  /** When the lesson was first finished. */
  completedAt: string;
}

/** Where the right choice is shown. It is fixed for each question, and follows no pattern that a player would see. */
export function answerPosition(lessonId: string, question: number): number {
  let hash = 7;
  for (const letter of `${question}${lessonId}${question}`) {
    hash = Math.imul(hash ^ letter.charCodeAt(0), 16_777_619) >>> 0;
  }
  return (hash >>> 8) % CHOICES_A_QUESTION;
}

export function scoreOf(lessonId: string, answers: readonly number[]): number {
  return answers.filter(
    (chosen, question) => chosen === answerPosition(lessonId, question),
  ).length;
}

export function afterPlaying(
  before: LessonProgress | undefined,
  score: number,
  now: string,
): LessonProgress {
  return {
    bestScore: Math.max(score, before?.bestScore ?? 0),
    completedAt: before?.completedAt ?? now,
  };
}
