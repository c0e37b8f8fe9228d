import {
  DIMENSIONS,
  PERSONALITY_CODES,
  type Dimension,
  type PersonalityCode,
} from '@finance-habit/core/personality';
import { CATEGORY_LOOK, type Look } from '@/theme';

export const DIMENSION_LOOK: Record<Dimension, Look> = {
  groceries: CATEGORY_LOOK.groceries,
  dining: CATEGORY_LOOK.dining,
  shopping: CATEGORY_LOOK.shopping,
  transport: CATEGORY_LOOK.transport,
  travel: CATEGORY_LOOK.travel,
  entertainment: CATEGORY_LOOK.entertainment,
  care: CATEGORY_LOOK.health,
  home: CATEGORY_LOOK.housing,
};

const UNKNOWN: Look = { icon: 'person-outline', tone: 'neutral' };

/** A personality wears the look of the dimension that it is named for. */
export function personalityLook(code?: PersonalityCode): Look {
  const dimension = code && DIMENSIONS[PERSONALITY_CODES.indexOf(code)];
  return dimension ? DIMENSION_LOOK[dimension] : UNKNOWN;
}
