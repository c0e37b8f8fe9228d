import { z } from 'zod';
import { instant } from './fields';
import type { Subject } from './subject';
import { syncedLists, syncedViews } from './subjects';
import { friendsApi } from './subjects/friends';

export type ListName = keyof typeof syncedLists;
export type ViewName = keyof typeof syncedViews;
export type Lists = { [Name in ListName]: z.infer<(typeof syncedLists)[Name]> };
export type Views = { [Name in ViewName]: z.infer<(typeof syncedViews)[Name]> };

export type AllRecords = { [Name in ListName]: Lists[Name][] } & {
  [Name in ViewName]?: Views[Name] | null;
};

/** Every list is present, holding what changed. A view is present when it changed, and null when it is gone. */
export type SyncPage = AllRecords & {
  cursor: string;
  /** More pages follow: ask again with `cursor`. Later pages hold only older transactions. */
  hasMore: boolean;
  /** This sync started from nothing, so whatever the device holds is replaced. Set on the first page. */
  reset: boolean;
  serverTime: string;
  deleted: { [Name in ListName]?: string[] };
};

function shapeOf(
  records: Record<string, z.ZodType>,
  wrap: (record: z.ZodType) => z.ZodType,
): Record<string, z.ZodType> {
  return Object.fromEntries(
    Object.entries(records).map(([name, record]) => [name, wrap(record)]),
  );
}

const allRecords = {
  ...shapeOf(syncedLists, (record) => z.array(record)),
  ...shapeOf(syncedViews, (record) => record.nullish()),
};

const syncPage = z.object({
  ...allRecords,
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean(),
  serverTime: instant,
  deleted: z.record(z.string(), z.array(z.string())),
}) as z.ZodType as z.ZodType<SyncPage>;

const friendList = friendsApi.routes['GET /friends'].output;

export const syncApi = {
  routes: {
    'GET /sync': {
      summary: 'Everything that changed since a cursor, in pages',
      access: 'member',
      query: z.object({ cursor: z.string().max(100).optional() }),
      output: syncPage,
    },
    'GET /export.json': {
      summary: 'Every record, with those that the free tier hides',
      access: 'member',
      output: z.object({
        ...allRecords,
        ...friendList.shape,
      }) as z.ZodType as z.ZodType<AllRecords & z.infer<typeof friendList>>,
      file: { type: 'application/json', name: 'finance-habit.json' },
    },
  },
  lists: {},
  views: {},
} satisfies Subject;
