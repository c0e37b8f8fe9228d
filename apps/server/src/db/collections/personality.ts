import type { Personality } from '@finance-habit/core/personality';
import { single } from '../collection';

export interface StoredPersonality extends Personality {
  currency: string;
  /** When its window last moved. */
  computedAt: string;
  premium: true;
}

export const personality = single<StoredPersonality>('personality', {
  earned: true,
});
