import { monthRange } from '@finance-habit/core/calendar';
import { isSetAside } from '@finance-habit/core/checkUp';
import { within } from '@finance-habit/core/ledger';
import { money, total } from '@finance-habit/core/money';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useLedger, useView } from '@/store';
import type { MonthSummary } from '@finance-habit/contract';

/** What the dial leaves out this month, so that it is never hidden. */
export function SetAsideRow(): ReactNode {
  const summary = useView('month');
  return summary && <SetAside {...summary} />;
}

function SetAside({ month, currency }: MonthSummary): ReactNode {
  const { aside } = useText().checkUp;
  const format = useFormat();
  const navigator = useNavigator();
  const days = monthRange(month);
  const rows = within(useLedger(days.from).rows, days).filter(
    (row) => row.currency === currency && isSetAside(row),
  );
  if (rows.length === 0) return null;
  const paid = total(rows.filter((row) => row.amount > 0));
  return (
    <RowGroup>
      <ListRow
        title={aside.title}
        value={
          paid > 0
            ? format.roundedMoney(paid)
            : aside.received(format.roundedMoney(money(-total(rows))))
        }
        onPress={() =>
          navigator.push('Evidence', {
            title: aside.title,
            note: aside.note,
            ids: rows.map(({ id }) => id),
          })
        }
      />
    </RowGroup>
  );
}
