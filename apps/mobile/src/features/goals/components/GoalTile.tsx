import type { GoalRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Pill,
  ProgressBar,
  Row,
  RowIcon,
  Stack,
  Tappable,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useIsCramped } from '@/theme';
import { goalLook, STATUS_LOOK } from '../look';
import { useGoalWords } from '../useGoalWords';

interface GoalTileProps {
  goal: GoalRecord;
  /** Without a card of its own, inside another. */
  bare?: boolean;
}

export function GoalTile({ goal, bare }: GoalTileProps): ReactNode {
  const { goals } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const isCramped = useIsCramped();
  const { figures, standing, status } = useGoalWords(goal);
  const { id, name, progress } = goal;
  const by = goals.by(format.day(goal.targetDate));
  const percent = format.percent(Math.floor(progress * 100) / 100);
  const Frame = bare ? Tappable : Card;
  return (
    <Frame
      label={[
        name,
        figures,
        percent,
        goals.statuses[status],
        by,
        standing,
      ].join('. ')}
      style={{ gap: 12 }}
      onPress={() => navigator.navigate('Goal', { id })}
    >
      <Row gap={12}>
        <RowIcon {...goalLook(goal)} size={44} />
        <Stack gap={2} grow>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="small">{figures}</AppText>
        </Stack>
        {!isCramped && <AppText variant="amount">{percent}</AppText>}
      </Row>
      <ProgressBar
        value={progress}
        label={goals.progress(name)}
        tone={STATUS_LOOK[status].tone}
      />
      <Row spread wrap>
        <Pill label={goals.statuses[status]} {...STATUS_LOOK[status]} />
        <AppText variant="small">{by}</AppText>
      </Row>
      <AppText variant="small" color="secondary">
        {standing}
      </AppText>
    </Frame>
  );
}
