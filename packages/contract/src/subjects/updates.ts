import { z } from 'zod';
import { done, id, instant } from '../fields';
import type { Subject } from '../subject';

const waitingStatement = z.object({
  id,
  fileName: z.string(),
  receivedAt: instant,
  expiresAt: instant,
});

export type WaitingStatementRecord = z.infer<typeof waitingStatement>;

export const updatesApi = {
  routes: {
    'POST /statements': {
      summary:
        'Send statements. 201: all are saved. 202: some wait a week in the app for an answer',
      access: 'uploader',
      takesFiles: true,
      output: z.object({
        added: z.number(),
        /** Whether anything was new, if only days without spending. An upload key is not told. */
        isNews: z.boolean().optional(),
        /** How many of the files wait. An upload key is not told. */
        waiting: z.number().optional(),
      }),
    },
    'DELETE /statements/:id': {
      summary: 'Discard a statement that is waiting for an answer',
      access: 'member',
      output: done,
    },
  },
  lists: { waitingStatements: waitingStatement },
  views: {},
} satisfies Subject;
