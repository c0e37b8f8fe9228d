import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useIsOffline } from '@/store';
import { ExportRow } from './ExportRow';

export function AccountSettings(): ReactNode {
  const text = useText().account;
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const footer = isOffline ? text.needsConnection : undefined;
  return (
    <>
      <RowGroup caption={text.yourData} footer={footer}>
        <ExportRow kind="csv" icon="grid-outline" tone="teal" />
        <ExportRow kind="json" icon="download-outline" tone="blue" />
        <ListRow
          icon="shield-checkmark-outline"
          tone="violet"
          title={text.privacy.title}
          description={text.privacy.hint}
          onPress={() => navigator.navigate('Privacy')}
        />
      </RowGroup>
      <RowGroup caption={text.caption} footer={footer}>
        <ListRow
          icon="key-outline"
          tone="amber"
          title={text.password.title}
          disabled={isOffline}
          onPress={() => navigator.navigate('ChangePassword')}
        />
        <ListRow
          icon="help-buoy-outline"
          tone="green"
          title={text.newCode.title}
          disabled={isOffline}
          onPress={() => navigator.navigate('NewRecoveryCode')}
        />
        <ListRow
          icon="trash-outline"
          tone="red"
          title={text.deletion.title}
          disabled={isOffline}
          onPress={() => navigator.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
