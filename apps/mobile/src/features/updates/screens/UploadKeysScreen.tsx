import { useState, type ReactNode } from 'react';
import { ConfirmedAction } from '@/features/links';
import { errorText, useFormat, useText } from '@/i18n';
import { call } from '@/services/api';
import {
  AppText,
  Button,
  ListRow,
  ReportView,
  RowGroup,
  Screen,
  showToast,
} from '@/shared/components';
import { useIsOffline, useReport } from '@/store';
import { NewKey } from '../components/NewKey';

export function UploadKeysScreen(): ReactNode {
  const text = useText().updates.keys;
  const format = useFormat();
  const isOffline = useIsOffline();
  const report = useReport('GET /upload-keys', {});
  const [made, setMade] = useState<{ id: string; key: string } | null>(null);
  const [isMaking, setIsMaking] = useState(false);

  function make(): void {
    setIsMaking(true);
    void call('POST /upload-keys')
      .then(setMade, (error: unknown) => showToast(errorText(error)))
      .then(() => {
        setIsMaking(false);
        report.reload();
      });
  }
  function forget(id: string): void {
    if (made?.id === id) setMade(null);
    report.reload();
  }

  const footer = made ? (
    <Button label={text.saved} onPress={() => setMade(null)} />
  ) : (
    <Button
      icon="add"
      label={text.make}
      loading={isMaking}
      disabled={isOffline}
      onPress={make}
    />
  );
  return (
    <Screen footer={footer}>
      {made ? <NewKey secret={made.key} /> : <AppText>{text.about}</AppText>}
      <ReportView report={report}>
        {({ uploadKeys }) =>
          uploadKeys.length > 0 && (
            <RowGroup footer={text.ending}>
              {uploadKeys.map(({ id, ending, lastUsedAt }) => (
                <ListRow
                  key={id}
                  icon="key-outline"
                  tone="amber"
                  title={text.name(ending)}
                  description={
                    lastUsedAt
                      ? text.lastUsed(format.moment(lastUsedAt))
                      : text.neverUsed
                  }
                  trailing={
                    <ConfirmedAction
                      label={text.revoke}
                      title={text.revokeTitle(ending)}
                      body={text.revokeBody}
                      confirmLabel={text.revokeConfirm}
                      doneText={text.revoked}
                      perform={() =>
                        call('DELETE /upload-keys/:id', { params: { id } })
                      }
                      onDone={() => forget(id)}
                    />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </ReportView>
    </Screen>
  );
}
