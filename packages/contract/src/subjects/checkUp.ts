import { STAKES } from '@finance-habit/core/checkUp';
import { z } from 'zod';
import { done, id } from '../fields';
import type { Subject } from '../subject';

const checkUp = z.object({
  /** The first link's check-up is neither finished nor skipped. */
  isDue: z.boolean(),
});

/** The one unclear payee whose answer could change the dial's state or a goal's status. */
const openQuestion = z.object({
  key: z.string(),
  stake: z.enum(STAKES),
  transactionIds: z.array(id),
});

export const checkUpApi = {
  routes: {
    'PATCH /check-up': {
      summary: 'Finish or skip the first check-up, or pass over a question',
      access: 'member',
      body: z.object({
        isDue: z.literal(false).optional(),
        /** The question's newest transaction. It is asked again once there is a newer one. */
        passedId: id.optional(),
      }),
      output: done,
    },
  },
  lists: {},
  views: { checkUp, openQuestion },
} satisfies Subject;
