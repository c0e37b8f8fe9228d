import { TOP_SCORE } from '@finance-habit/core/score';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Icon, ProgressBar, Row } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useView } from '@/store';

export function HabitScoreTile(): ReactNode {
  const text = useText().score;
  const { number } = useFormat();
  const navigator = useNavigator();
  const score = useView('score');
  if (!score) return null;
  return (
    <Card
      onPress={() => navigator.navigate('Score')}
      label={`${text.title}: ${number(score.value)} ${text.outOf(number(TOP_SCORE))}`}
    >
      <Row>
        <Row grow spread wrap>
          <AppText variant="heading">{text.title}</AppText>
          <Row align="baseline" gap={6}>
            <AppText variant="figure">{number(score.value)}</AppText>
            <AppText variant="small">{text.outOf(number(TOP_SCORE))}</AppText>
          </Row>
        </Row>
        <Icon name="chevron-forward" size={16} />
      </Row>
      <ProgressBar value={score.value / TOP_SCORE} label={text.title} />
    </Card>
  );
}
