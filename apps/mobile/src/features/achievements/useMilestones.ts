import type { MilestoneRecord } from '@finance-habit/contract';
import { useList } from '@/store';

/** Newest first. */
export function useMilestones(): MilestoneRecord[] {
  return [...useList('milestones')].sort(
    (a, b) => b.date.localeCompare(a.date) || a.id.localeCompare(b.id),
  );
}
