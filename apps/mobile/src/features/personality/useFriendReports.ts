import type { OutputOf } from '@finance-habit/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useReport, useStore, type Report } from '@/store';

const POLL_MS = 10_000;

/** A friend's change never moves this member's cursor, so an open screen asks again: on opening, after each sync and on a timer. */
function useLive<Data>(report: Report<Data>): Report<Data> {
  const isFocused = useIsFocused();
  const isIdle = useStore((state) => !state.isSyncing && !state.isOffline);
  const reload = useEffectEvent(report.reload);
  useEffect(() => {
    if (!isFocused || !isIdle) return undefined;
    reload();
    const timer = setInterval(() => reload(), POLL_MS);
    return () => clearInterval(timer);
  }, [isFocused, isIdle]);
  return report;
}

export function useFriends(): Report<OutputOf<'GET /friends'>> {
  return useLive(useReport('GET /friends', {}));
}

/** Without data for a free member. */
export function useComparisons(): Report<OutputOf<'GET /friends/comparisons'>> {
  return useLive(useReport('GET /friends/comparisons', {}, { premium: true }));
}
