import type { GoalReport } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { RESULT_TONE } from '@/features/insights';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  GroupTitle,
  Pill,
  Row,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';

export function PastAdvice({
  advice,
}: {
  advice: GoalReport['advice'];
}): ReactNode {
  const text = useText().goals.history;
  const format = useFormat();
  const navigator = useNavigator();
  if (advice.length === 0) return null;
  return (
    <Stack>
      <GroupTitle title={text.title} />
      {advice.map(({ insightId: id, acceptedOn, summary, result, outcome }) => (
        <Card
          key={`${id} ${summary}`}
          onPress={() => navigator.navigate('Insight', { id })}
        >
          <Row spread wrap>
            <AppText variant="caption">{format.day(acceptedOn)}</AppText>
            {result && (
              <Pill label={text.results[result]} tone={RESULT_TONE[result]} />
            )}
          </Row>
          <AppText variant="subheading">{summary}</AppText>
          {outcome !== null && (
            <AppText variant="small" color="secondary">
              {outcome}
            </AppText>
          )}
        </Card>
      ))}
    </Stack>
  );
}
