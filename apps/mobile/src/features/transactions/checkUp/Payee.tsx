import type { Question } from '@finance-habit/core/checkUp';
import { money, total } from '@finance-habit/core/money';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  Divider,
  Row,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { SPACE } from '@/theme';

const ROWS_SHOWN = 3;

/** "£4,200 out in 9 payments · £630 in" */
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
    .join(' · ');
}

export function useShowRows({ name, rows }: Question): () => void {
  const navigator = useNavigator();
  return () =>
    navigator.push('Evidence', { title: name, ids: rows.map(({ id }) => id) });
}

/** Who a question is about, what it comes to, and its largest rows. */
export function Payee({ question }: { question: Question }): ReactNode {
  const { checkUp } = useText();
  const format = useFormat();
  const { name, rows } = question;
  const showRows = useShowRows(question);
  return (
    <Card>
      <Stack gap={2}>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <AppText color="secondary">{useSummary(question)}</AppText>
      </Stack>
      <Divider />
      {rows.slice(0, ROWS_SHOWN).map((row) => (
        <Row key={row.id} spread gap={SPACE.sm}>
          <Stack grow gap={0}>
            <AppText variant="label">{format.day(row.date)}</AppText>
            <AppText variant="small">{row.description}</AppText>
          </Stack>
          <AppText variant="amount" color={row.amount < 0 ? 'green' : 'text'}>
            {format.money(money(-row.amount), { signed: true })}
          </AppText>
        </Row>
      ))}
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
