import {
  previewOf,
  type Change,
  type MoneyShift,
} from '@finance-habit/core/scenarios';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Divider, Tappable } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { SPACE } from '@/theme';
import type { Basis, Target } from '../basis';
import { ShiftLine } from './ShiftLine';

export interface ResultProps {
  basis: Basis;
  target: Target;
  change: Change;
}

export function SpendResult({ basis, target, change }: ResultProps): ReactNode {
  const { whatif: text, categories } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const preview = previewOf(basis.monthly, target, change);
  const added = preview.month.change;
  const name = target.name ?? categories[target.category];
  const size = format.money(added, { absolute: true });
  const line = (label: string, { before, after }: MoneyShift): ReactNode => (
    <ShiftLine
      label={label}
      before={format.money(before)}
      after={format.money(after)}
    />
  );

  function openAverage(): void {
    const { ranges, currency, omittedIds: withoutIds } = basis;
    const only =
      target.scope === 'merchant'
        ? { merchantKey: target.key }
        : { categories: [target.category] };
    navigator.navigate('Evidence', {
      title: name,
      note: text.averageNote(basis.months, format.money(target.monthly)),
      filter: { ...only, ranges, currency, withoutIds, flow: 'spending' },
    });
  }

  return (
    <Card tone={added < 0 ? 'green' : 'neutral'}>
      <AppText variant="figure" color={added < 0 ? 'green' : 'text'}>
        {added === 0
          ? text.noChange
          : text.perMonth((added < 0 ? text.less : text.more)(size))}
      </AppText>
      {line(text.month, preview.month)}
      {line(text.week, preview.week)}
      <Divider />
      {line(name, preview.target)}
      <Tappable onPress={openAverage} style={{ marginVertical: -SPACE.sm }}>
        <AppText variant="label" color="green">
          {text.basedOn(basis.months)}
        </AppText>
      </Tappable>
    </Card>
  );
}
