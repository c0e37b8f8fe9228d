import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { GoneState, ListRow, RowGroup, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useList } from '@/store';
import { UndoUploads } from '../components/UndoUploads';

export function UploadsScreen({ route }: ScreenProps<'Uploads'>): ReactNode {
  const text = useText().links.uploads;
  const format = useFormat();
  const ownIds = useList('accounts')
    .filter(({ itemId }) => itemId === route.params.linkId)
    .map(({ id }) => id);
  const uploads = useList('uploads')
    .filter(({ accountIds }) => accountIds.some((id) => ownIds.includes(id)))
    .sort((a, b) => b.uploadedAt.localeCompare(a.uploadedAt));
  return (
    <Screen>
      {uploads.length === 0 ? (
        <GoneState icon="document-text-outline" title={text.none} />
      ) : (
        <RowGroup>
          {uploads.map(({ id, fileName, period, added, uploadedAt }) => (
            <ListRow
              key={id}
              icon="document-text-outline"
              tone="blue"
              title={fileName}
              description={`${format.range(period)}\n${text.added(format.number(added))} · ${format.moment(uploadedAt)}`}
              trailing={<UndoUploads ids={[id]} />}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
