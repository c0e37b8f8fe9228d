import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { useIsOffline, useList, useStore } from '@/store';
import { useNavigator } from '../routes';
import { EmptyState, ErrorState } from './EmptyState';
import { usePullToSync } from './Screen';
import { Skeleton } from './Skeleton';

/** Stands in for a screen's content until there is a cache or a first sync. */
export function FirstSync(): ReactNode {
  const error = useStore((state) => state.syncError);
  const { refreshing, onRefresh } = usePullToSync();
  if (error && !refreshing)
    return <ErrorState error={error} onRetry={onRefresh} />;
  return <Skeleton heights={[260, 120, 96, 96]} />;
}

/** Stands in for a screen's content while the member has no transactions. */
export function LinkPrompt(): ReactNode {
  const { common } = useText();
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const hasLinks = useList('links').length > 0;
  const { title, body, action } = hasLinks
    ? common.noRows
    : { ...common.noLinks, action: common.linkFirstAccount };
  return (
    <EmptyState
      icon="compass-outline"
      tone="green"
      title={title}
      body={body}
      action={{
        label: action,
        disabled: isOffline && !hasLinks,
        onPress: () => navigator.navigate('LinkAccounts'),
      }}
    />
  );
}
