import type { InputOf, OutputOf, RouteKey } from '@finance-habit/contract';
import { useEffect, useState } from 'react';
import { useIsOffline, useIsPremium } from './hooks';
import { fetchReport } from './slices/reportsSlice';
import { useStore } from './state';

export interface Report<Data> {
  /** The latest answer, which may be a cached one. */
  data: Data | undefined;
  /** Nothing to show yet, and no failure. */
  isLoading: boolean;
  /** Why the latest fetch failed. */
  error: Error | null;
  reload: () => void;
}

export interface ReportOptions {
  /** Never fetched for a free member, and purged when the trial ends. */
  premium?: boolean;
  enabled?: boolean;
}

/** A GET route's answer, cached for offline and fetched again whenever the member's data changes. */
export function useReport<Key extends Extract<RouteKey, `GET ${string}`>>(
  route: Key,
  input: InputOf<Key>,
  { premium = false, enabled = true }: ReportOptions = {},
): Report<OutputOf<Key>> {
  const key = JSON.stringify({ route, ...input });
  const data = useStore((state) => state.reports[key]?.data);
  const cursor = useStore((state) => state.cursor);
  const today = useStore((state) => state.confirmed.views.user?.today);
  const isOffline = useIsOffline();
  const isWanted = (useIsPremium() || !premium) && enabled;
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState<{ key: string; error: Error }>();

  useEffect(() => {
    if (!isWanted) return undefined;
    let isLatest = true;
    fetchReport(key, premium).then(
      () => isLatest && setFailure(undefined),
      (error: Error) => isLatest && setFailure({ key, error }),
    );
    return () => void (isLatest = false);
  }, [key, premium, isWanted, cursor, today, isOffline, attempt]);

  const error = failure?.key === key ? failure.error : null;
  return {
    data: data as OutputOf<Key> | undefined,
    isLoading: isWanted && data === undefined && !error,
    error,
    reload: () => {
      setFailure(undefined);
      setAttempt(attempt + 1);
    },
  };
}
