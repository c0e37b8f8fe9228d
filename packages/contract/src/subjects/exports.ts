import { z } from 'zod';
import type { Subject } from '../subject';

export const exportsApi = {
  routes: {
    'GET /export.csv': {
      summary: 'Every transaction with its edits, as a file that imports again',
      access: 'member',
      output: z.string(),
      file: { type: 'text/csv; charset=utf-8', name: 'transactions.csv' },
    },
  },
  lists: {},
  views: {},
} satisfies Subject;
