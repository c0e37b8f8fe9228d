import type { RecapRecord } from '@finance-habit/contract';
import { monthRange } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { STATE_LOOK } from '@/features/compass';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Pill, Row } from '@/shared/components';
import { FigureRow } from '@/shared/figures';
import { useNavigator } from '@/shared/routes';

interface FinishedMonthProps {
  result: NonNullable<RecapRecord['finishedMonth']>;
}

export function FinishedMonth({ result }: FinishedMonthProps): ReactNode {
  const { recap: text, compass } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { month, spent, average, state, cause, kept } = result;
  const title = text.finished(format.month(month));
  const figures = [
    { caption: text.figures.spent, value: format.roundedMoney(spent) },
    ...(average
      ? [{ caption: text.figures.usual, value: format.roundedMoney(average) }]
      : []),
    {
      caption: Number(kept) < 0 ? text.figures.short : text.figures.kept,
      value: format.money(kept, { rounded: true, absolute: true }),
    },
  ];
  const verdict = state && compass.states[state];
  const spoken = figures.map(({ caption, value }) => `${caption} ${value}`);
  return (
    <Card
      tone={state ? STATE_LOOK[state].tone : 'blue'}
      label={[title, verdict, ...spoken, cause].filter(Boolean).join('. ')}
      onPress={() =>
        navigator.navigate('CompassDay', { day: monthRange(month).to })
      }
    >
      <Row spread wrap>
        <AppText variant="title">{title}</AppText>
        {state && <Pill {...STATE_LOOK[state]} label={compass.states[state]} />}
      </Row>
      <FigureRow figures={figures} />
      {cause && <AppText>{cause}</AppText>}
    </Card>
  );
}
