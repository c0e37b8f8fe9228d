import type { GameQuiz } from '@finance-habit/contract';
import { QUESTIONS_A_LESSON } from '@finance-habit/core/games';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Banner,
  Button,
  OptionRow,
  ProgressBar,
  Screen,
  Stack,
} from '@/shared/components';

interface QuestionStepProps {
  question: GameQuiz['questions'][number];
  number: number;
  chosen: number | undefined;
  onChoose: (choice: number) => void;
  onNext: () => void;
}

export function QuestionStep({
  question: { prompt, choices, answer, explanation },
  number,
  chosen,
  onChoose,
  onNext,
}: QuestionStepProps): ReactNode {
  const { games } = useText();
  const isAnswered = chosen !== undefined;
  const isRight = chosen === answer;
  const position = games.question(number, QUESTIONS_A_LESSON);
  const next = number === QUESTIONS_A_LESSON ? games.finish : games.next;
  return (
    <Screen
      refreshable={false}
      footer={<Button label={next} disabled={!isAnswered} onPress={onNext} />}
    >
      <Stack>
        <AppText variant="caption">{position}</AppText>
        <ProgressBar
          label={position}
          value={(isAnswered ? number : number - 1) / QUESTIONS_A_LESSON}
        />
      </Stack>
      <AppText variant="title" role="heading">
        {prompt}
      </AppText>
      <Stack role="radiogroup" aria-label={prompt}>
        {choices.map((label, index) => (
          <OptionRow
            key={label}
            label={label}
            selected={index === chosen}
            selectedTone={isRight ? 'green' : 'amber'}
            onPress={() => !isAnswered && onChoose(index)}
          />
        ))}
      </Stack>
      {isAnswered && (
        <Banner
          tone={isRight ? 'green' : 'amber'}
          icon={isRight ? 'checkmark-circle-outline' : 'bulb-outline'}
          title={isRight ? games.right : games.wrong(choices[answer] ?? '')}
          body={explanation}
        />
      )}
    </Screen>
  );
}
