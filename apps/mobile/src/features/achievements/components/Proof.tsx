import type { AchievementRecord } from '@finance-habit/contract';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Button, ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { isInflow, rowAmount } from '@/shared/transactions';
import { CATEGORY_LOOK } from '@/theme';

const FIRST_ROWS = 5;

interface ProofProps {
  title: string;
  of: Pick<AchievementRecord, 'proof' | 'currency'>;
}

/** The figures and transactions as they were kept, which later edits do not change. */
export function Proof({ title, of }: ProofProps): ReactNode {
  const { achievements: text, common, categories } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const [showsAll, setShowsAll] = useState(false);
  const { proof, currency } = of;
  const { period, accounts, rows, rowCount } = proof;
  const names = accounts.map(({ name }) => name).join(', ');
  const hasMore = !showsAll && rows.length > FIRST_ROWS;
  return (
    <>
      <RowGroup
        caption={`${text.proof} · ${format.range(period)}`}
        footer={names ? text.proofNote(names) : text.proofUnlinked}
      >
        {proof.figures.map(({ label, value, note }, index) => (
          <ListRow
            key={index}
            title={label}
            description={note}
            value={value}
            amountColor="text"
          />
        ))}
      </RowGroup>
      {rows.length > 0 && (
        <RowGroup
          caption={text.transactions}
          footer={
            rowCount > rows.length
              ? text.largest(rows.length, rowCount)
              : undefined
          }
        >
          {rows.slice(0, hasMore ? FIRST_ROWS : undefined).map((row) => (
            <ListRow
              key={row.id}
              {...CATEGORY_LOOK[row.category]}
              title={row.name}
              description={`${categories[row.category]} · ${format.day(row.date)}`}
              value={rowAmount({ ...row, currency }, format)}
              amountColor={isInflow(row) ? 'green' : 'text'}
            />
          ))}
          {hasMore && (
            <Button
              kind="text"
              label={common.showAll(rows.length)}
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowGroup>
      )}
      {rows.length > 0 && (
        <Button
          kind="outline"
          compact
          label={text.wholePeriod}
          onPress={() =>
            navigator.navigate('Evidence', {
              title,
              filter: { ...period, currency },
            })
          }
        />
      )}
    </>
  );
}
