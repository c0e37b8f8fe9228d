import type {
  AllRecords,
  InMinorUnits,
  syncApi,
  SyncPage,
} from '@finance-habit/contract';
import { tierAt } from '@finance-habit/core/tiers';
import type { AnyFeature, Feature, MemberCall } from '../../http/feature';
import { friendsOf } from '../friends';
import { changedRecords, type SyncedRecords } from './changedRecords';
import { readCursor, writeCursor } from './cursor';
import { transactionPage } from './transactionPage';

export function syncFeature(
  features: readonly AnyFeature[],
): Feature<typeof syncApi> {
  const records: SyncedRecords = {
    lists: Object.assign({}, ...features.map(({ lists }) => lists)),
    views: Object.assign({}, ...features.map(({ views }) => views)),
  };
  return {
    handlers: {
      'GET /sync': (call) => syncPage(records, call),
      // What a member made during a trial is theirs to take, whatever their tier.
      'GET /export.json': async (call) => ({
        ...(changedRecords(records, { ...call, isPremium: true }, 0)
          .shown as InMinorUnits<AllRecords>),
        transactions: call.member.ledger.rows,
        friends: await friendsOf(call.services, call.member.id),
      }),
    },
    lists: {},
    views: {},
  };
}

function syncPage(
  records: SyncedRecords,
  call: MemberCall<'GET /sync'>,
): InMinorUnits<SyncPage> {
  const { member, services, query, now, wording } = call;
  const { snapshot, profile } = member;
  const scope = services.vault.epoch + member.id;
  const viewpoint = [
    profile.language,
    wording.locale,
    tierAt(profile, now.getTime()),
  ].join('_');
  const sent = readCursor(query.cursor);
  const isUsable = sent?.scope === scope && sent.since <= snapshot.version;
  const cursor = isUsable ? sent : { scope, viewpoint, since: 0, paging: null };
  const { since, paging } = cursor;

  // Records travel with the first page. A new language, region or tier presents them all again.
  const recordsSince = cursor.viewpoint === viewpoint ? since : 0;
  const { shown, deleted } = changedRecords(
    records,
    call,
    paging ? Infinity : recordsSince,
  );
  const page = transactionPage(snapshot, since, paging?.before);
  if (page.removed.length > 0) {
    // A row that moved to another month left a trace in its old one, but is not gone.
    const kept = new Set(member.ledger.rows.map((row) => row.id));
    deleted.transactions = page.removed.filter((id) => !kept.has(id));
  }

  // Whatever changes between pages is newer than `upTo`, so the next sync brings it.
  const upTo = paging?.upTo ?? snapshot.version;
  const before = page.continueBefore;
  return {
    ...(shown as InMinorUnits<SyncPage>),
    transactions: page.changed,
    deleted: isUsable ? deleted : {},
    reset: !isUsable,
    hasMore: before !== null,
    serverTime: now.toISOString(),
    cursor: writeCursor({
      scope,
      viewpoint: paging ? cursor.viewpoint : viewpoint,
      since: before ? since : upTo,
      paging: before ? { upTo, before } : null,
    }),
  };
}
