import { TOP_SCORE } from '@finance-habit/core/score';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Card, Icon, Row, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useView } from '@/store';
import { ScoreHeadline } from './ScoreHeadline';

export function HabitScoreTile(): ReactNode {
  const text = useText().score;
  const navigator = useNavigator();
  const score = useView('score');
  if (!score) return null;
  return (
    <Card
      label={`${text.title}: ${score.value} ${text.outOf(String(TOP_SCORE))}`}
      onPress={() => navigator.navigate('Score')}
    >
      <Stack gap={4}>
        <Row spread>
          <AppText variant="heading">{text.title}</AppText>
          <Icon name="chevron-forward" size={16} />
        </Row>
        <ScoreHeadline score={score} />
      </Stack>
    </Card>
  );
}
