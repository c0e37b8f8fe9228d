import type { RecapRecord } from '@finance-habit/contract';
import { monthOf, type Month } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useView } from '@/store';

interface MonthSoFarProps extends Pick<RecapRecord, 'earlier'> {
  /** A month whose result is on the screen already. */
  told: Month | undefined;
}

export function MonthSoFar({ earlier, told }: MonthSoFarProps): ReactNode {
  const text = useText().recap;
  const format = useFormat();
  const navigator = useNavigator();
  const compass = useView('compass');
  if (!compass || monthOf(compass.date) === told) return null;
  const title = text.soFar(format.month(monthOf(compass.date)));
  const spent = text.spent(format.roundedMoney(compass.spent));
  const before =
    earlier && earlier.asOf < compass.date
      ? text.earlier(
          format.roundedMoney(earlier.spent),
          format.day(earlier.asOf),
        )
      : null;
  const { headline, reason, advice } = compass;
  const detail = [reason, advice].filter(Boolean).join(' ');
  return (
    <Card
      label={[title, spent, before, headline, detail]
        .filter(Boolean)
        .join('. ')}
      onPress={() => navigator.navigate('Compass')}
    >
      <Stack gap={2}>
        <AppText variant="caption">{title}</AppText>
        <AppText variant="figure">{spent}</AppText>
        {before && <AppText variant="small">{before}</AppText>}
      </Stack>
      <Stack gap={2}>
        <AppText variant="heading">{headline}</AppText>
        <AppText color="secondary">{detail}</AppText>
      </Stack>
    </Card>
  );
}
