import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useComparisons } from '../useFriendReports';

export function TwinCard(): ReactNode {
  const text = useText().personality;
  const format = useFormat();
  const navigator = useNavigator();
  const twin = useComparisons().data?.comparisons.find(({ isTwin }) => isTwin);
  return (
    <RowGroup>
      {twin && twin.similarity !== null && (
        <ListRow
          icon="sparkles-outline"
          title={twin.displayName}
          description={text.twin}
          value={format.percent(twin.similarity / 100)}
          onPress={() => navigator.navigate('Compare', { id: twin.id })}
        />
      )}
      <ListRow
        icon="people-outline"
        tone="pink"
        title={text.friends.title}
        description={text.friends.hint}
        onPress={() => navigator.navigate('Friends')}
      />
    </RowGroup>
  );
}
