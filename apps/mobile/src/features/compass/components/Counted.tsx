import type { CompassReportRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { Card, Divider, ListRow, SectionTitle } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import type { Look } from '@/theme';
import type { ReportProps } from '../evidence';

type Part = CompassReportRecord['accounts'][number]['part'];

const PART_LOOK: Record<Part, Look> = {
  counted: { icon: 'checkmark', tone: 'green' },
  holdingBack: { icon: 'time-outline', tone: 'amber' },
  omitted: { icon: 'remove', tone: 'neutral' },
};

export function Counted({ report }: ReportProps): ReactNode {
  const { counted: text } = useText().compass;
  const format = useFormat();
  const navigator = useNavigator();
  const { accounts, groups, compass } = report;
  return (
    <Card>
      <SectionTitle title={text.title} />
      <View>
        {accounts.map(({ id, name, part, coveredThrough }) => {
          const day = format.day(coveredThrough ?? compass.date, 'long');
          return (
            <ListRow
              key={id}
              bare
              {...PART_LOOK[part]}
              title={name}
              description={
                {
                  counted: text.through(day),
                  holdingBack: text.holdingBack(day),
                  omitted: text.omitted,
                }[part]
              }
              onPress={() => navigator.navigate('LinkAccounts')}
            />
          );
        })}
        {groups.length > 0 && <Divider />}
        {groups.map(({ kind, currency, amount, transactionIds: ids }) => {
          const title =
            kind === 'otherCurrency' ? text[kind](currency) : text[kind];
          return (
            <ListRow
              key={kind + currency}
              bare
              title={title}
              description={text.rows(ids.length)}
              value={format.money(amount, { currency })}
              onPress={() => navigator.push('Evidence', { title, ids })}
            />
          );
        })}
      </View>
    </Card>
  );
}
