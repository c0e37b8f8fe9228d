import type { GameQuiz } from '@finance-habit/contract';
import {
  afterPlaying,
  isPremiumTrack,
  scoreOf,
} from '@finance-habit/core/games';
import { useState, type ReactNode } from 'react';
import { queueEdit, useRecord } from '@/store';
import { QuestionStep } from './QuestionStep';
import { ScoreStep } from './ScoreStep';

export function Quiz({ quiz }: { quiz: GameQuiz }): ReactNode {
  const { id, trackId, questions } = quiz;
  const progress = useRecord('gameProgress', id);
  const [answers, setAnswers] = useState<number[]>([]);
  const [step, setStep] = useState(0);

  // Saved on the last answer, so that leaving before the score screen loses nothing.
  function choose(choice: number): void {
    const given = [...answers, choice];
    setAnswers(given);
    if (given.length < questions.length) return;
    const set = afterPlaying(
      progress,
      scoreOf(id, given),
      new Date().toISOString(),
    );
    const premium = isPremiumTrack(trackId);
    void queueEdit(
      'POST /games/:id/answers',
      { params: { id }, body: { answers: given } },
      [
        {
          insert: 'gameProgress',
          record: { id, lessonId: id, trackId, premium, ...set },
        },
        { patch: 'gameProgress', where: { id }, set },
      ],
    );
  }

  function restart(): void {
    setAnswers([]);
    setStep(0);
  }

  const question = questions[step];
  if (!question) {
    const missed = questions.filter(
      ({ answer }, index) => answer !== answers[index],
    );
    return (
      <ScoreStep
        missed={missed}
        best={progress?.bestScore}
        onRestart={restart}
      />
    );
  }
  return (
    <QuestionStep
      key={step}
      question={question}
      number={step + 1}
      chosen={answers[step]}
      onChoose={choose}
      onNext={() => setStep(step + 1)}
    />
  );
}
