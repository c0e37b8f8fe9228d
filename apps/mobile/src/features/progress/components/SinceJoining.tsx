import type { SinceJoiningRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import { fromDecimal, money, type Money } from '@finance-habit/core/money';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Divider,
  Row,
  SectionTitle,
  Stack,
  Tappable,
} from '@/shared/components';
import { AmountRow } from '@/shared/figures';
import { useNavigator, type EvidenceFilter } from '@/shared/routes';
import { CATEGORY_LOOK, SPACE } from '@/theme';

type Stretch = NonNullable<SinceJoiningRecord['before']>;

/** A change under this share of the usual month is told as none. */
const SAME_WITHIN = 0.02;

export function SinceJoining({
  account,
}: {
  account: SinceJoiningRecord;
}): ReactNode {
  const { achievements, categories } = useText();
  const text = achievements.since;
  const format = useFormat();
  const navigator = useNavigator();
  const { joinedOn, currency, before, lately, goalsReached, changes } = account;
  const putAway = fromDecimal(account.putAway);
  const change = (from: string, to: string): Money =>
    money(fromDecimal(to) - fromDecimal(from));
  const unsigned = (amount: number): string =>
    format.roundedMoney(money(Math.abs(amount)));

  function show(
    title: string,
    { from, to }: Stretch,
    only?: EvidenceFilter,
  ): void {
    const filter = { from, to, currency, flow: 'spending' as const, ...only };
    navigator.navigate('Evidence', { title, filter });
  }

  function verdict(): string {
    if (!before || !lately) return text.tooSoon;
    if (!account.isLikeForLike) return text.otherAccounts;
    const rise = change(before.amount, lately.amount);
    if (Math.abs(rise) <= SAME_WITHIN * fromDecimal(before.amount))
      return text.same;
    return (rise > 0 ? text.more : text.less)(unsigned(rise));
  }

  function figure(caption: string, stretch: Stretch | null): ReactNode {
    if (!stretch) return null;
    const amount = format.roundedMoney(stretch.amount);
    const months = [...new Set([stretch.from, stretch.to].map(monthOf))]
      .map((month) => format.month(month, 'short'))
      .join(' – ');
    const span = `${months} ${stretch.to.slice(0, 4)}`;
    return (
      <Tappable
        label={`${caption}: ${amount}, ${span}`}
        onPress={() => show(span, stretch)}
        style={{ minWidth: '45%', flexShrink: 1, gap: 2 }}
      >
        <AppText variant="caption">{caption}</AppText>
        <AppText variant="figure">{amount}</AppText>
        <AppText variant="small">{span}</AppText>
      </Tappable>
    );
  }

  const sentences = [
    verdict(),
    putAway !== 0 &&
      (putAway > 0 ? text.putAway : text.takenOut)(unsigned(putAway)),
    goalsReached.length > 0 && text.reached(goalsReached),
  ];
  return (
    <Card>
      <Stack gap={2}>
        <SectionTitle title={text.title} />
        <AppText variant="small">{format.day(joinedOn, 'long')}</AppText>
      </Stack>
      {before && (
        <Row wrap gap={SPACE.sm} align="flex-start">
          {figure(lately ? text.before : text.usual, before)}
          {figure(text.lately, lately)}
        </Row>
      )}
      <AppText color="secondary">{sentences.filter(Boolean).join(' ')}</AppText>
      {lately && changes.length > 0 && (
        <Stack gap={0}>
          <Divider />
          <AppText variant="caption" style={{ marginTop: SPACE.md }}>
            {text.changes}
          </AppText>
          {changes.map(({ category, ...one }) => (
            <AmountRow
              key={category}
              {...CATEGORY_LOOK[category]}
              name={categories[category]}
              amount={format.money(change(one.before, one.lately), {
                rounded: true,
                signed: true,
              })}
              detail={text.fromTo(
                format.roundedMoney(one.before),
                format.roundedMoney(one.lately),
              )}
              onPress={() =>
                show(categories[category], lately, { categories: [category] })
              }
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}
