import type { HabitRecord } from '@finance-habit/contract';
import { useList } from '@/store';

/** By name, so that a habit keeps its place as its streak changes. */
export function useHabits(): HabitRecord[] {
  return [...useList('habits')].sort((a, b) => a.name.localeCompare(b.name));
}
