import type { GameQuiz } from '@finance-habit/contract';
import { QUESTIONS_A_LESSON } from '@finance-habit/core/games';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  ListRow,
  RowGroup,
  Screen,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';

interface ScoreStepProps {
  missed: GameQuiz['questions'];
  best: number | undefined;
  onRestart: () => void;
}

export function ScoreStep({
  missed,
  best,
  onRestart,
}: ScoreStepProps): ReactNode {
  const { games } = useText();
  const navigator = useNavigator();
  const score = QUESTIONS_A_LESSON - missed.length;
  return (
    <Screen
      refreshable={false}
      footer={
        <>
          <Button label={games.backToGames} onPress={navigator.goBack} />
          <Button kind="text" label={games.again} onPress={onRestart} />
        </>
      }
    >
      <Card tone="green">
        <AppText variant="display" role="heading" centered>
          {games.score(score, QUESTIONS_A_LESSON)}
        </AppText>
        <AppText centered>
          {missed.length === 0 ? games.perfect : games.imperfect}
        </AppText>
        <AppText variant="label" color="green" centered>
          {games.best(best ?? score, QUESTIONS_A_LESSON)}
        </AppText>
      </Card>
      {missed.length > 0 && (
        <RowGroup caption={games.review}>
          {missed.map(({ prompt, choices, answer, explanation }) => (
            <ListRow
              key={prompt}
              title={prompt}
              description={`${choices[answer]}. ${explanation}`}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
