import { useEffect, useState, type ReactNode } from 'react';
import { errorText, useFormat, useText } from '@/i18n';
import {
  dismissRefusals,
  useIsOffline,
  useStore,
  useUnsentCount,
} from '@/store';
import { Banner } from './Banner';

const SLOW_SYNC_MS = 3_000;

function useIsSyncSlow(): boolean {
  const isSyncing = useStore((state) => state.isSyncing);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isSyncing) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSyncing]);
  return isSlow;
}

function StaleNotice({
  cause,
}: {
  cause: 'offline' | 'failed' | 'slow';
}): ReactNode {
  const {
    common: { sync },
    home,
  } = useText();
  const format = useFormat();
  const updatedAt = useStore((state) => state.updatedAt);
  const unsent = useUnsentCount();
  if (!updatedAt) {
    return (
      cause === 'slow' && (
        <Banner tone="green" icon="sync-outline" title={home.syncing} />
      )
    );
  }
  const facts = [sync.lastUpdated(format.moment(updatedAt))];
  if (unsent > 0) facts.push(sync.unsent(unsent));
  return (
    <Banner
      tone="neutral"
      icon={cause === 'slow' ? 'sync-outline' : 'cloud-offline-outline'}
      title={sync[cause]}
      body={facts.join(' · ')}
    />
  );
}

/** Says when the screen shows cached data, and which edits were lost. `Screen` includes it. */
export function SyncStatus(): ReactNode {
  const { sync } = useText().common;
  const isOffline = useIsOffline();
  const isSlow = useIsSyncSlow();
  const hasFailed = useStore((state) => state.syncError !== null);
  const isOutboxAtRisk = useStore((state) => state.isOutboxAtRisk);
  const refusals = useStore((state) => state.refusals);
  const staleBecause =
    (isOffline && 'offline') || (hasFailed && 'failed') || (isSlow && 'slow');
  const reasons = new Set(refusals.map(({ error }) => errorText(error)));
  return (
    <>
      {staleBecause && <StaleNotice cause={staleBecause} />}
      {isOutboxAtRisk && (
        <Banner
          tone="amber"
          title={sync.storageFull}
          body={sync.storageFullBody}
        />
      )}
      {refusals.length > 0 && (
        <Banner
          tone="red"
          title={sync.refused(refusals.length)}
          body={[...reasons].join('\n')}
          onDismiss={dismissRefusals}
        />
      )}
    </>
  );
}
