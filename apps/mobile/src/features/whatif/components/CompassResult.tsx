import { monthOf } from '@finance-habit/core/calendar';
import type { Pace } from '@finance-habit/core/compass';
import { monthEndPreview } from '@finance-habit/core/scenarios';
import type { ReactNode } from 'react';
import { STATE_LOOK } from '@/features/compass';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, SectionTitle } from '@/shared/components';
import { ShiftLine } from './ShiftLine';
import type { ResultProps } from './SpendResult';

export function CompassResult({
  basis: { underWay },
  target,
  change,
}: ResultProps): ReactNode {
  const { whatif: text, compass } = useText();
  const format = useFormat();
  if (!underWay) return <AppText variant="small">{text.noCompass}</AppText>;
  const { forecast, pace } = monthEndPreview(underWay, target, change);
  const stateOf = (one: Pace | null): string =>
    one ? compass.states[one.state] : '';
  const size = format.money(forecast.change, { absolute: true });
  return (
    <Card>
      <SectionTitle title={text.rest(format.month(monthOf(underWay.day)))} />
      <AppText variant="small">
        {forecast.change === 0
          ? text.nothingLeft
          : text.fromNow(
              (forecast.change < 0 ? text.less : text.more)(size),
              format.day(underWay.day),
            )}
      </AppText>
      <ShiftLine
        label={text.finish}
        before={format.roundedMoney(forecast.before)}
        after={format.roundedMoney(forecast.after)}
      />
      <ShiftLine
        label={text.compass}
        before={stateOf(pace.before)}
        after={stateOf(pace.after)}
        look={pace.after ? STATE_LOOK[pace.after.state] : undefined}
      />
    </Card>
  );
}
