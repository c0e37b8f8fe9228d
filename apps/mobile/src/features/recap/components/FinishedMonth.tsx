import type { RecapRecord } from '@finance-habit/contract';
import { monthRange } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { STATE_LOOK } from '@/features/compass';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Row, RowIcon, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import type { Look } from '@/theme';

const FIRST_MONTH_LOOK: Look = { icon: 'calendar-outline', tone: 'blue' };

interface FinishedMonthProps {
  result: NonNullable<RecapRecord['finishedMonth']>;
}

export function FinishedMonth({ result }: FinishedMonthProps): ReactNode {
  const text = useText().recap;
  const format = useFormat();
  const navigator = useNavigator();
  const { month, state, headline, reason, kept } = result;
  const size = format.money(kept, { rounded: true, absolute: true });
  const balance = Number(kept) < 0 ? text.short(size) : text.kept(size);
  return (
    <Card
      label={`${headline}. ${reason} ${balance}`}
      onPress={() =>
        navigator.navigate('CompassDay', { day: monthRange(month).to })
      }
    >
      <Row gap={12}>
        <RowIcon
          {...(state ? STATE_LOOK[state] : FIRST_MONTH_LOOK)}
          size={44}
        />
        <Stack grow>
          <AppText variant="title">{headline}</AppText>
        </Stack>
      </Row>
      <AppText>{reason}</AppText>
      <AppText variant="label">{balance}</AppText>
    </Card>
  );
}
