import type { SeriesRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Button,
  ListRow,
  RowGroup,
  Sheet,
  showToast,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { queueEdit } from '@/store';

type Status = SeriesRecord['status'];

function setStatus(id: string, status: Status): void {
  queueEdit('PATCH /series/:id', { params: { id }, body: { status } }, [
    { patch: 'series', where: { id }, set: { status } },
  ]);
}

const CHOICES = {
  detected: ['confirmed', 'ignored'],
  confirmed: ['ignored'],
  ignored: ['detected'],
} as const satisfies Record<Status, Status[]>;

interface SeriesSheetProps {
  series: SeriesRecord;
  visible: boolean;
  onClose: () => void;
}

export function SeriesSheet({
  series,
  visible,
  onClose,
}: SeriesSheetProps): ReactNode {
  const { planning: text, common } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { id, merchantName: title, transactionIds: ids, status } = series;

  function decide(chosen: Status): void {
    setStatus(id, chosen);
    onClose();
    showToast(text.decided[chosen](title), {
      label: common.undo,
      onPress: () => setStatus(id, status),
    });
  }

  function remove(): void {
    queueEdit('DELETE /series/:id', { params: { id } }, [
      { remove: 'series', where: { id } },
    ]);
    onClose();
    showToast(text.add.removed(title));
  }

  return (
    <Sheet
      {...{ visible, title, onClose }}
      footer={
        series.added ? (
          <Button kind="outline" label={text.add.remove} onPress={remove} />
        ) : (
          CHOICES[status].map((choice) => (
            <Button
              key={choice}
              kind={choice === 'ignored' ? 'outline' : 'primary'}
              label={text.decide[choice]}
              onPress={() => decide(choice)}
            />
          ))
        )
      }
    >
      <RowGroup footer={series.added ? text.add.meaning : text.meaning[status]}>
        <ListRow
          title={text.cadence(series)}
          trailing={
            <AppText variant="amount">{format.money(series.avgAmount)}</AppText>
          }
        />
        <ListRow
          title={text.next}
          value={format.day(series.nextDate, 'weekday')}
        />
        <ListRow
          title={text.charges(ids.length)}
          onPress={() => {
            onClose();
            navigator.navigate('Evidence', { title, ids });
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
