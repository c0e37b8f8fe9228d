import type { MilestoneRecord } from '@finance-habit/contract';
import { CATEGORY_LOOK, type Look } from '@/theme';

const LOOKS: Record<MilestoneRecord['kind'], Look> = {
  withinTarget: { icon: 'flag-outline', tone: 'green' },
  lightest: { icon: 'leaf-outline', tone: 'teal' },
  mostKept: { icon: 'wallet-outline', tone: 'green' },
  spentLess: { icon: 'trending-down-outline', tone: 'teal' },
  putAway: { icon: 'mc:piggy-bank-outline', tone: 'pink' },
  monthOnTrack: { icon: 'compass-outline', tone: 'blue' },
  savingRun: { icon: 'repeat-outline', tone: 'pink' },
  monthKept: { icon: 'wallet-outline', tone: 'green' },
  goalQuarter: { icon: 'flag-outline', tone: 'green' },
  longestStreak: { icon: 'flame-outline', tone: 'orange' },
  stepHeld: { icon: 'footsteps-outline', tone: 'indigo' },
};

export function milestoneLook({ kind, category }: MilestoneRecord): Look {
  return category ? CATEGORY_LOOK[category] : LOOKS[kind];
}
