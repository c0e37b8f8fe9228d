import type { Question } from '@finance-habit/core/checkUp';
import { byDate } from '@finance-habit/core/ledger';
import { money, total } from '@finance-habit/core/money';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  Divider,
  NameAndFigure,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { SPACE } from '@/theme';

const ROWS_SHOWN = 3;

/** A line for money out, and one for money in. */
export function useSummary({ rows }: Question): string {
  const { checkUp } = useText();
  const format = useFormat();
  const paid = rows.filter((row) => row.amount > 0);
  const received = rows.filter((row) => row.amount < 0);
  return [
    paid.length > 0 &&
      checkUp.paid(format.roundedMoney(total(paid)), paid.length),
    received.length > 0 &&
      checkUp.received(
        format.roundedMoney(money(-total(received))),
        received.length,
      ),
  ]
    .filter(Boolean)
    .join('\n');
}

export function useShowRows({ name, rows }: Question): () => void {
  const navigator = useNavigator();
  return () =>
    navigator.push('Evidence', { title: name, ids: rows.map(({ id }) => id) });
}

/** Who a question is about, what it comes to, and its largest and latest rows. */
export function Payee({ question }: { question: Question }): ReactNode {
  const { checkUp } = useText();
  const format = useFormat();
  const { name, rows } = question;
  const showRows = useShowRows(question);
  const [largest] = rows;
  const latest = rows
    .slice(1)
    .sort(byDate)
    .slice(1 - ROWS_SHOWN);
  const shown = [...rows.slice(0, 1), ...latest].sort(byDate).reverse();
  return (
    <Card>
      <Stack gap={2}>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <AppText color="secondary">{useSummary(question)}</AppText>
      </Stack>
      <Divider />
      <Stack gap={SPACE.xs}>
        <AppText variant="small">{largest?.description}</AppText>
        {shown.map((row) => (
          <NameAndFigure key={row.id} name={format.day(row.date)}>
            <AppText variant="amount" color={row.amount < 0 ? 'green' : 'text'}>
              {format.money(money(-row.amount), { signed: true })}
            </AppText>
          </NameAndFigure>
        ))}
      </Stack>
      {rows.length > ROWS_SHOWN && (
        <Button
          kind="text"
          label={checkUp.seeAll(rows.length)}
          onPress={showRows}
          style={{ marginVertical: -SPACE.sm }}
        />
      )}
    </Card>
  );
}
