import type { ListName, Lists, ViewName, Views } from '@finance-habit/contract';
import type { LedgerEdit } from '@finance-habit/core/checkUp';
import { withLedgerEdit } from './ledger';
import type { AnyRecord, AnyRecords, Records } from './records';

type ListEffect<Name extends ListName> =
  | { patch: Name; where: Partial<Lists[Name]>; set: Partial<Lists[Name]> }
  | { insert: Name; record: Lists[Name] }
  | { remove: Name; where: Partial<Lists[Name]> };

/** What an edit is expected to do, shown until a sync brings the real result. */
export type Effect =
  | { ledger: LedgerEdit }
  | { [Name in ListName]: ListEffect<Name> }[ListName]
  | { [Name in ViewName]: { view: Name; set: Partial<Views[Name]> } }[ViewName];

export function applyEffects(
  records: Records,
  effects: readonly Effect[],
): Records {
  return effects.reduce<AnyRecords>(applyEffect, records) as Records;
}

function applyEffect({ lists, views }: AnyRecords, effect: Effect): AnyRecords {
  if ('ledger' in effect) {
    return withLedgerEdit({ lists, views } as Records, effect.ledger);
  }
  if ('view' in effect) {
    const view = views[effect.view];
    const patched = view && { ...view, ...effect.set };
    return { lists, views: { ...views, [effect.view]: patched } };
  }
  const change = (
    name: string,
    changed: (list: readonly AnyRecord[]) => readonly AnyRecord[],
  ): AnyRecords => ({
    lists: { ...lists, [name]: changed(lists[name] ?? []) },
    views,
  });
  if ('insert' in effect) {
    const { record } = effect;
    return change(effect.insert, (list) =>
      list.some(({ id }) => id === record.id) ? list : [...list, record],
    );
  }
  const conditions = Object.entries(effect.where);
  const matches = (record: AnyRecord): boolean =>
    conditions.every(([field, value]) => Reflect.get(record, field) === value);
  if ('remove' in effect) {
    return change(effect.remove, (list) =>
      list.filter((record) => !matches(record)),
    );
  }
  return change(effect.patch, (list) =>
    list.map((record) =>
      matches(record) ? { ...record, ...effect.set } : record,
    ),
  );
}
