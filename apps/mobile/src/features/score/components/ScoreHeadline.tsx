import type { ScoreRecord } from '@finance-habit/contract';
import { TOP_SCORE } from '@finance-habit/core/score';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, ProgressBar, Row, Stack } from '@/shared/components';

export function ScoreHeadline({ score }: { score: ScoreRecord }): ReactNode {
  const text = useText().score;
  const { number } = useFormat();
  return (
    <Stack>
      <Row align="baseline" gap={6}>
        <AppText variant="display">{number(score.value)}</AppText>
        <AppText color="hint">{text.outOf(number(TOP_SCORE))}</AppText>
      </Row>
      <ProgressBar value={score.value / TOP_SCORE} label={text.title} />
      <AppText variant="small">{text.meanIs(number(score.mean))}</AppText>
    </Stack>
  );
}
