import {
  addDays,
  joinRanges,
  touches,
  type DayRange,
} from '@finance-habit/core/calendar';
import { gapsIn } from '@finance-habit/core/intake';
import { missingDays, type Account } from '@finance-habit/core/ledger';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import { isDeepStrictEqual } from 'node:util';
import { deliveries, type AccountOrigin } from '../../db/collections/ledger';
import { links, uploads } from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import { newId } from '../../db/ids';
import { textsFor } from '../../i18n';
import { firstChangedDay } from '../changedFrom';
import { ingest, openAccount } from '../ingest';
import { rederive } from '../ledger/facts';
import type { ImportRequest } from './choices';
import type { Placement } from './placement';
import type { ReadFile } from './readFile';
import type { FileReport, Stored } from './report';

interface ReadyFile extends FileReport {
  read: ReadFile;
  period: DayRange;
  digest: string;
  /** The same bytes were uploaded before. */
  isRepeat: boolean;
}

export const NOTHING_NEW: Stored = {
  added: 0,
  alreadyThere: 0,
  posted: 0,
  uploadId: null,
  isNews: false,
  gaps: [],
};

export function suggestedName(fileName: string, read: ReadFile | null): string {
  const [only, ...others] = read?.placements ?? [];
  const words = fileName
    .replace(/\.\w{1,5}$/, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  const tidied = words.charAt(0).toUpperCase() + words.slice(1);
  const name = (others.length === 0 && only?.source.name) || tidied || fileName;
  return name.slice(0, NAME_MAX_LENGTH);
}

/** A file that adds no row is stored too, so that its rows stay when the upload that first brought them is undone. */
export function storeFile(
  draft: Draft,
  request: ImportRequest,
  file: ReadyFile,
): Stored {
  const before = draft.ledger;
  const { period, fileName, digest, read } = file;
  const uploadId = newId();
  const placed = read.placements.map((placement, index) => ({
    accountId: placement.account?.id ?? addAccount(draft, request, file, index),
    source: placement.source,
    origin: originOf(placement, read),
  }));
  const counts = ingest(draft, {
    uploadId,
    layout: read.reading.layout?.signature,
    period,
    gaps: gapsIn(
      placed.map(({ source }) => source),
      period,
    ),
    deliveries: placed,
  });

  const accountIds = [...new Set(placed.map(({ accountId }) => accountId))];
  const accounts = draft.ledger.accounts.filter(({ id }) =>
    accountIds.includes(id),
  );
  const gaps = joinRanges(accounts.flatMap((one) => gapsBeside(one, period)));
  const own = draft.all(deliveries).filter((one) => one.uploadId === uploadId);
  if (file.choices.wasIdle) {
    for (const one of own) draft.put(deliveries, { ...one, idleDays: gaps });
    rederive(draft);
  }
  const isNews =
    firstChangedDay(before, draft.ledger) !== null ||
    !isDeepStrictEqual(draft.ledger.accounts, before.accounts);
  if (file.isRepeat && !isNews) {
    for (const { id } of own) draft.remove(deliveries, id);
    draft.cacheLedger(before);
    return { ...counts, uploadId: null, isNews, gaps };
  }

  const uploadedAt = request.now.toISOString();
  const upload = { fileName, digest, uploadedAt, period, accountIds };
  draft.put(uploads, { ...upload, id: uploadId, added: counts.added });
  for (const { itemId } of accounts) {
    const link = draft.get(links, itemId);
    if (link) draft.put(links, { ...link, lastSyncAt: uploadedAt });
  }
  return { ...counts, uploadId, isNews, gaps };
}

function gapsBeside(account: Account, period: DayRange): DayRange[] {
  const reach = { from: addDays(period.from, -1), to: addDays(period.to, 1) };
  return missingDays(account.coverage).filter((gap) => touches([gap], reach));
}

// The ids come from the request's, so that a choice made in the preview still names the same account on saving.
function addAccount(
  draft: Draft,
  request: ImportRequest,
  file: ReadyFile,
  index: number,
): string {
  const { placements } = file.read;
  const placement = placements[index] as Placement;
  const { source } = placement;
  const fileId = `${request.id}.${file.index}`;
  const sibling = placements.find(({ account }) => account)?.account?.itemId;
  const link = draft.get(links, sibling ?? request.linkId ?? fileId) ?? {
    id: fileId,
    institutionName: file.name,
    source: 'statement',
    status: 'connected',
    lastSyncAt: null,
  };
  draft.put(links, link);
  const type = placement.type ?? 'checking';
  const { accountTypes } = textsFor(draft.profile.language).links;
  const name =
    placements.length === 1 ? file.name : (source.name ?? accountTypes[type]);
  return openAccount(draft, source, {
    id: `${fileId}.${index}`,
    itemId: link.id,
    name: name.slice(0, NAME_MAX_LENGTH),
    type,
  }).id;
}

function originOf({ source }: Placement, read: ReadFile): AccountOrigin {
  const { layout } = read.reading;
  // What a long file showed by itself also settles the short ones that follow.
  const dateOrder = layout?.provenOrder ?? layout?.dateOrder;
  const outflow = layout?.outflow;
  const answers = {
    ...read.answers,
    ...(dateOrder && { dateOrder }),
    ...(outflow && { outflow }),
  };
  const { accountType } = read;
  return {
    keys: source.key ? [source.key] : [],
    readings: { [layout?.signature ?? '']: { answers, accountType } },
  };
}
