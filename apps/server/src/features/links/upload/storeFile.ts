import type { DayRange } from '@finance-habit/core/calendar';
import type { SourceAccount } from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import { isDeepStrictEqual } from 'node:util';
import { accountOrigins, links, uploads } from '../../../db/collections/links';
import type { Draft } from '../../../db/draft';
import { idSequence } from '../../../db/ids';
import { textsFor } from '../../../i18n';
import { ingestFile, openAccount } from '../../../pipeline/ingest';
import type { LinkSession } from '../session';
import type { FileChoices } from './choices';
import type { ReadFile } from './readFile';

export interface Stored {
  added: number;
  alreadyThere: number;
  posted: number;
  /** False when the ledger already held all that the file says. */
  isNews: boolean;
}

interface ReadyFile {
  index: number;
  fileName: string;
  name: string;
  choices: FileChoices;
  read: ReadFile;
  period: DayRange;
  gaps: DayRange[];
}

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

export function typeFor(
  source: SourceAccount,
  choices: FileChoices,
  index: number,
): AccountType {
  return choices.accounts?.[index]?.type ?? source.type ?? 'checking';
}

export async function storeFile(
  draft: Draft,
  session: Pick<LinkSession, 'id' | 'linkId' | 'currency'>,
  file: ReadyFile,
  now: Date,
): Promise<Stored> {
  const before = draft.ledger;
  const { period, fileName } = file;
  const gaps = file.choices.wasIdle ? [] : file.gaps;
  const deliveries = file.read.placements.map(({ source, account }, index) => {
    const accountId = account?.id ?? addAccount(draft, session, file, index);
    remember(draft, accountId, source, file);
    return { accountId, source };
  });
  const uploadId = idSequence()();
  const { ledger, ...counts } = await ingestFile(draft, {
    uploadId,
    period,
    gaps,
    deliveries,
  });
  const isNews =
    counts.added + counts.posted > 0 ||
    ledger.rows.length !== before.rows.length ||
    // A pending row that comes after its posted version brings the purchase date.
    ledger.rows.some((row, index) => row.date !== before.rows[index]?.date) ||
    !isDeepStrictEqual(ledger.accounts, before.accounts);
  if (!isNews) {
    // Otherwise undoing the first upload would leave its rows behind, held by this copy.
    draft.setLedger(before);
    return { ...counts, isNews };
  }

  const uploadedAt = now.toISOString();
  const accountIds = [...new Set(deliveries.map((one) => one.accountId))];
  const upload = {
    id: uploadId,
    fileName,
    uploadedAt,
    period,
    gaps,
    accountIds,
  };
  draft.put(uploads, { ...upload, added: counts.added });
  for (const { id, itemId } of ledger.accounts) {
    const link = accountIds.includes(id) && draft.get(links, itemId);
    if (link) draft.put(links, { ...link, lastSyncAt: uploadedAt });
  }
  return { ...counts, isNews };
}

// The ids come from the session, so that a choice made in the preview still names the same account on saving.
function addAccount(
  draft: Draft,
  session: Pick<LinkSession, 'id' | 'linkId' | 'currency'>,
  file: ReadyFile,
  index: number,
): string {
  const { placements } = file.read;
  const { source } = placements[index] as (typeof placements)[number];
  const fileId = `${session.id}.${file.index}`;
  const sibling = placements.find(({ account }) => account)?.account?.itemId;
  const link = draft.get(links, sibling ?? session.linkId ?? fileId) ?? {
    id: fileId,
    institutionName: file.name,
    source: 'statement',
    status: 'connected',
    lastSyncAt: null,
  };
  draft.put(links, link);
  const type = typeFor(source, file.choices, index);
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

function remember(
  draft: Draft,
  id: string,
  { key }: SourceAccount,
  { read, choices }: ReadyFile,
): void {
  const { layout } = read.reading;
  if (!layout) return;
  const { keys = [], readings = {} } = draft.get(accountOrigins, id) ?? {};
  // What a long file showed by itself also settles the short ones that follow.
  const dateOrder = layout.provenOrder ?? layout.dateOrder;
  const { outflow } = layout;
  const answers = {
    ...read.answers,
    ...(dateOrder && { dateOrder }),
    ...(outflow && { outflow }),
  };
  const accountType =
    choices.accounts?.[0]?.type ?? readings[layout.signature]?.accountType;
  draft.put(accountOrigins, {
    id,
    keys: key && !keys.includes(key) ? [...keys, key] : keys,
    readings: { ...readings, [layout.signature]: { answers, accountType } },
  });
}
