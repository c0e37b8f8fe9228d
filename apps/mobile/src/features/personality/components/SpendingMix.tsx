import type { PersonalityRecord } from '@finance-habit/contract';
import { DIMENSION_CATEGORIES } from '@finance-habit/core/personality';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { DIMENSION_LOOK } from '../look';

export function SpendingMix({
  personality: { parts, range, currency },
}: {
  personality: PersonalityRecord;
}): ReactNode {
  const text = useText().personality;
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <RowGroup
      caption={text.mix.title}
      footer={text.mix.note(format.range(range))}
    >
      {parts.map(({ dimension, amount, share, purchases }) => (
        <ListRow
          key={dimension}
          {...DIMENSION_LOOK[dimension]}
          title={text.dimensions[dimension]}
          description={text.mix.part(
            format.money(amount, { currency }),
            purchases,
          )}
          value={format.percent(share)}
          onPress={() =>
            navigator.navigate('Evidence', {
              title: text.dimensions[dimension],
              filter: {
                ...range,
                currency,
                categories: DIMENSION_CATEGORIES[dimension],
                flow: 'spending',
              },
            })
          }
        />
      ))}
    </RowGroup>
  );
}
