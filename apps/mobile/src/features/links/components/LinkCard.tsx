import type { LinkRecord } from '@finance-habit/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { call } from '@/services/api';
import {
  AppText,
  Button,
  Card,
  Divider,
  Pill,
  Row,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { byTypeAndName } from '@/shared/transactions';
import { useList } from '@/store';
import { SPACE, type Look } from '@/theme';
import { updateLabel } from '../updateLabel';
import { useLinking } from '../useLinking';
import { AccountRow } from './AccountRow';
import { ConfirmedAction } from './ConfirmedAction';

const STATUS_LOOK: Record<LinkRecord['status'], Look> = {
  connected: { tone: 'green', icon: 'checkmark-circle' },
  reauth_required: { tone: 'amber', icon: 'key' },
  error: { tone: 'red', icon: 'alert-circle' },
  removed: { tone: 'neutral', icon: 'close-circle' },
};

export function LinkCard({ link }: { link: LinkRecord }): ReactNode {
  const { links } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { id, institutionName: name, source, status, lastSyncAt } = link;
  const accounts = useList('accounts')
    .filter(({ itemId }) => itemId === id)
    .sort(byTypeAndName);
  const isStatement = source === 'statement';
  return (
    <Card flush>
      <Stack gap={2} style={styles.heading}>
        <Row spread wrap>
          <AppText variant="title" role="heading" style={styles.name}>
            {name}
          </AppText>
          <Pill {...STATUS_LOOK[status]} label={links.statuses[status]} />
        </Row>
        <AppText variant="small">
          {links.sources[source]}
          {lastSyncAt && ` · ${links.synced(format.moment(lastSyncAt))}`}
        </AppText>
      </Stack>
      {accounts.map((account) => (
        <Fragment key={account.id}>
          <Divider />
          <AccountRow account={account} linkName={name} />
        </Fragment>
      ))}
      <Divider />
      <Row spread wrap gap={0} style={styles.actions}>
        {(isStatement || status !== 'connected') && (
          <UpdateButton link={link} />
        )}
        {isStatement && (
          <Button
            kind="text"
            tone="neutral"
            label={links.uploads.title}
            spokenLabel={`${links.uploads.title}: ${name}`}
            onPress={() => navigator.navigate('Uploads', { linkId: id })}
          />
        )}
        <ConfirmedAction
          label={links.remove.label}
          title={links.remove.title(name)}
          body={links.remove[source]}
          confirmLabel={links.remove.confirm}
          doneText={links.remove.done}
          perform={() => call('DELETE /links/:id', { params: { id } })}
        />
      </Row>
    </Card>
  );
}

function UpdateButton({ link }: { link: LinkRecord }): ReactNode {
  const label = updateLabel(link, useText());
  const { button, isSyncing } = useLinking({ linkId: link.id });
  return (
    <Button
      {...button}
      kind="text"
      label={label}
      spokenLabel={`${label}: ${link.institutionName}`}
      loading={isSyncing}
    />
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.md },
  name: { flexShrink: 1 },
  actions: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
});
