import type { CompassRecord, ListName, Lists } from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import { DEFAULT_NOTICE_PREFS } from '@finance-habit/core/notices';
import type { AnyRecord, AnyRecords, Records } from './records';
import type { QueuedEdit } from './state';

// What 0.1.0 stored lacks fields that screens now read. These values stand in until the next sync,
// which starts afresh. test/releases checks the result against the contract.

type Additions = {
  [Name in ListName]?: (old: Lists[Name]) => Partial<Lists[Name]>;
};

const ADDED: Additions = {
  transactions: ({ category, excluded }) => ({
    found: category,
    userTransfer: null,
    ...(excluded && { userAside: 'excluded' }),
  }),
  goals: () => ({ putAway: '0', reachedOn: null }),
  habits: ({ bestStreak, period }) => ({
    bestDays: bestStreak * (period === 'week' ? 7 : 1),
  }),
  series: () => ({ added: false, varies: false, missedOn: null }),
};

/** Leaves a current record as it is, so it may run twice. */
export function upgradeRecord<Item extends AnyRecord>(
  list: string,
  record: Item,
): Item {
  const added = ADDED[list as ListName]?.(record as never);
  return { ...added, ...record };
}

function upgradeCompass(old: CompassRecord, today: Day): CompassRecord {
  return {
    ...old,
    headline: old.reason,
    reason: '',
    rating: old.state,
    muted: old.calm,
    today,
    leftOut: [],
    advice: null,
    left: null,
    daysLeft: null,
    daily: null,
    estimate: null,
    cash: null,
    payDue: null,
  };
}

export function upgradeRecords(old: Records): Records {
  const { compass, noticePrefs, user } = old.views;
  const lists: Records['lists'] = Object.fromEntries(
    Object.entries((old as AnyRecords).lists).map(([name, records]) => [
      name,
      records?.map((record) => upgradeRecord(name, record)),
    ]),
  );
  const insights = lists.insights?.map(({ action, ...card }) => ({
    ...card,
    action: action && { ...action, canUndo: action.done !== null },
  }));
  return {
    lists: { ...lists, insights },
    views: {
      ...old.views,
      noticePrefs: noticePrefs && { ...DEFAULT_NOTICE_PREFS, ...noticePrefs },
      compass: compass && user && upgradeCompass(compass, user.today),
    },
  };
}

/** Its request is still valid. A record that it shows in advance may be of the old shape. */
export function upgradeEdit(edit: QueuedEdit): QueuedEdit {
  const effects = edit.effects.map((effect) =>
    'insert' in effect
      ? { ...effect, record: upgradeRecord(effect.insert, effect.record) }
      : effect,
  );
  return { ...edit, effects: effects as QueuedEdit['effects'] };
}
