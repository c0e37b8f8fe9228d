import type { ReactNode } from 'react';
import { GoalTile } from '@/features/goals';
import { useText } from '@/i18n';
import {
  Card,
  Divider,
  ListRow,
  SectionTitle,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList } from '@/store';
import { SPACE } from '@/theme';

export function OpenGoals(): ReactNode {
  const { goals: text, common } = useText();
  const navigator = useNavigator();
  const open = useList('goals')
    .filter(({ status }) => status !== 'closed')
    .sort((a, b) => a.targetDate.localeCompare(b.targetDate));
  return (
    <Card>
      <SectionTitle
        title={text.title}
        action={{
          label: common.seeAll,
          onPress: () => navigator.navigate('Goals'),
        }}
      />
      {open.length === 0 && (
        <ListRow
          bare
          icon="flag-outline"
          tone="green"
          title={text.empty.action}
          description={text.empty.body}
          onPress={() => navigator.navigate('GoalEditor', {})}
        />
      )}
      {open.map((goal, index) => (
        <Stack key={goal.id} gap={SPACE.md}>
          {index > 0 && <Divider />}
          <GoalTile goal={goal} bare />
        </Stack>
      ))}
    </Card>
  );
}
