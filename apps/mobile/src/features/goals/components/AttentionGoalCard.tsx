import type { GoalRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Card,
  Pill,
  ProgressBar,
  Row,
  RowIcon,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList } from '@/store';
import { SPACE } from '@/theme';
import { goalLook, STATUS_LOOK } from '../look';
import { useGoalWords } from '../useGoalWords';

/** For Home: the goal that most needs attention, in two lines. */
export function AttentionGoalCard(): ReactNode {
  const goal = useList('goals').find(({ needsAttention }) => needsAttention);
  return goal ? <CompactGoal goal={goal} /> : null;
}

function CompactGoal({ goal }: { goal: GoalRecord }): ReactNode {
  const { goals } = useText();
  const navigator = useNavigator();
  const { figures, status } = useGoalWords(goal);
  const { id, name, progress } = goal;
  return (
    <Card
      label={[name, goals.statuses[status], figures].join('. ')}
      style={{ gap: SPACE.sm }}
      onPress={() => navigator.navigate('Goal', { id })}
    >
      <Row gap={12}>
        <RowIcon {...goalLook(goal)} />
        <Stack gap={2} grow>
          <Row spread wrap>
            <AppText variant="subheading">{name}</AppText>
            <Pill label={goals.statuses[status]} {...STATUS_LOOK[status]} />
          </Row>
          <AppText variant="small">{figures}</AppText>
        </Stack>
      </Row>
      <ProgressBar
        value={progress}
        label={goals.progress(name)}
        tone={STATUS_LOOK[status].tone}
      />
    </Card>
  );
}
