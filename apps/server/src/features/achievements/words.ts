import type { BadgeRecord } from '@finance-habit/contract';
import type { Badge, Values } from '@finance-habit/core/achievements';
import { ZERO } from '@finance-habit/core/money';
import type { Wording } from '../../i18n';
import type { Worded } from '../../i18n/en/achievements';

export function wordWith({
  money,
  month,
  day,
  number,
  category,
}: Wording): (values: Values) => Worded {
  return (values) => ({
    amount: money(values.amount ?? ZERO),
    against: money(values.against ?? ZERO),
    month: values.month ? month(values.month) : '',
    day: values.day ? day(values.day) : '',
    count: values.count ?? 0,
    number: number(values.count ?? 0),
    name: values.name ?? '',
    category: values.category ? category(values.category) : '',
  });
}

export function describe(badge: Badge, { texts }: Wording): BadgeRecord {
  const { title, tierName, rule } = texts.achievements.families[badge.family];
  return {
    ...badge,
    title,
    tierName: tierName?.(badge.tier) ?? null,
    rule: rule(badge.tier),
  };
}
