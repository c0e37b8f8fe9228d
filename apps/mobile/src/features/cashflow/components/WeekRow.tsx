import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Icon,
  NameAndFigure,
  Row,
  Stack,
  Tappable,
} from '@/shared/components';
import { SPACE } from '@/theme';
import type { FlowView, Week } from '../view';

export function useWeekSummary({ money }: FlowView): (week: Week) => string {
  const text = useText().cashflow;
  return ({ coverage, moneyIn, moneyOut }) => {
    if (coverage === 'none') return text.noData;
    const amounts = text.inAndOut(money(moneyIn), money(moneyOut));
    return coverage === 'whole' ? amounts : `${amounts} · ${text.partial}`;
  };
}

export function WeekRow({
  flow,
  week,
}: {
  flow: FlowView;
  week: Week;
}): ReactNode {
  const format = useFormat();
  const summary = useWeekSummary(flow)(week);
  const isKnown = week.coverage !== 'none';
  return (
    <Tappable disabled={!isKnown} onPress={() => flow.open('any', week)}>
      <Stack gap={2} style={{ paddingVertical: SPACE.sm }}>
        <Row>
          <Stack grow>
            <NameAndFigure name={format.range(week)}>
              {isKnown && (
                <AppText
                  variant="amount"
                  color={Number(week.net) > 0 ? 'green' : 'text'}
                >
                  {flow.money(week.net, { signed: true })}
                </AppText>
              )}
            </NameAndFigure>
          </Stack>
          {isKnown && <Icon name="chevron-forward" size={16} />}
        </Row>
        <AppText variant="small">{summary}</AppText>
      </Stack>
    </Tappable>
  );
}
