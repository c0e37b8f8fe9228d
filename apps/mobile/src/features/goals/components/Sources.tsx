import type { GoalRecord, GoalReport } from '@finance-habit/contract';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Button, ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useGoalWords } from '../useGoalWords';

const SHOWN_FIRST = 4;

export function Sources({
  goal,
  sources,
}: {
  goal: GoalRecord;
  sources: GoalReport['sources'];
}): ReactNode {
  const { goals, common } = useText();
  const text = goals.sources;
  const format = useFormat();
  const navigator = useNavigator();
  const { hasEnded } = useGoalWords(goal);
  const [showsAll, setShowsAll] = useState(false);
  if (sources.length === 0) return null;
  const { type, currency } = goal;
  const isCut = !showsAll && sources.length > SHOWN_FIRST + 1;
  const rows = (isCut ? sources.slice(0, SHOWN_FIRST) : sources).map(
    ({ range, merchantName, isLeftOver, amount, evidence }) => {
      const title = merchantName ?? format.range(range);
      const kind = isLeftOver ? text.leftOver : text.putAway;
      const note = type === 'save' ? text.shared : undefined;
      return (
        <ListRow
          key={`${title} ${kind}`}
          title={title}
          description={type === 'save' ? kind : undefined}
          value={format.money(amount, { currency, signed: type === 'save' })}
          amountColor="text"
          onPress={() =>
            navigator.navigate('Evidence', { title, note, ids: evidence })
          }
        />
      );
    },
  );
  return (
    <RowGroup
      caption={text[type === 'reduce' && hasEnded ? 'reduceEnded' : type]}
    >
      {rows}
      {isCut && (
        <Button
          kind="text"
          label={common.showAll(sources.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
