import type { Day, DayRange } from '@finance-habit/core/calendar';
import {
  statementPeriod,
  type SourceAccount,
} from '@finance-habit/core/intake';
import { createHash } from 'node:crypto';
import { links, uploads } from '../../db/collections/links';
import type { Draft } from '../../db/draft';
import { removeLink } from '../ledger/removal';
import type { Members } from '../members';
import type { FileChoices, ImportRequest, UploadedFile } from './choices';
import { checkArrival, checkLimit, rowsIn } from './limits';
import { readFile, type ReadFile } from './readFile';
import {
  isPlain,
  isSettled,
  type FileReport,
  type ImportReport,
} from './report';
import { NOTHING_NEW, storeFile, suggestedName } from './storeFile';

class NotKept extends Error {}

/** Imports the files for a member, all or none. `alongside` joins the same commit when they are stored. */
export async function importFor(
  members: Members,
  memberId: string,
  request: ImportRequest,
  alongside?: (draft: Draft, report: ImportReport) => void,
): Promise<ImportReport> {
  let report!: ImportReport;
  await members
    .write(memberId, async (draft) => {
      report = await importFiles(draft, request);
      const isEmpty =
        !alongside && report.files.every((one) => !one.stored?.uploadId);
      if (report.outcome !== 'stored' || isEmpty) throw new NotKept();
      alongside?.(draft, report);
    })
    .catch((error: unknown) => {
      if (!(error instanceof NotKept)) throw error;
    });
  return report;
}

/** Takes the files into `draft`. A preview does the same on a draft that is thrown away, so the two always agree. */
export async function importFiles(
  draft: Draft,
  request: ImportRequest,
): Promise<ImportReport> {
  const sample = draft.all(links).find(({ source }) => source === 'sandbox');
  if (sample) removeLink(draft, sample);
  const files: FileReport[] = [];
  for (const file of request.files) {
    files.push(await importFile(draft, request, file, files));
  }
  const included = files.filter(({ choices }) => !choices.skipped);
  const isReady = included.length > 0 && included.every(isSettled);
  const mayStore = request.isUnattended
    ? !sample && files.every(isPlain)
    : isReady && (!sample || request.choices?.replace);
  const outcome = mayStore ? 'stored' : 'needsAnswer';
  return { outcome, files, clearsSample: sample !== undefined, isReady };
}

async function importFile(
  draft: Draft,
  request: ImportRequest,
  file: UploadedFile,
  earlier: readonly FileReport[],
): Promise<FileReport> {
  const index = earlier.length;
  const { today } = draft.profile;
  const choices = request.choices?.files[index] ?? {};
  const digest = createHash('sha256').update(file.bytes).digest('base64url');
  const isRepeat = draft.all(uploads).some((one) => one.digest === digest);
  // Its questions were answered the first time.
  const isDone = isRepeat && request.isUnattended;
  const read =
    choices.skipped || isDone
      ? null
      : await readFile(draft, file, choices, request);
  const reads = [...earlier.map((one) => one.read), read];
  checkLimit('rowsPerUpload', rowsIn(reads.flatMap(sourcesOf)));
  const period = read && periodOf(read, choices, today);
  const report: FileReport = {
    index,
    fileName: file.name,
    choices,
    read,
    accounts: draft.ledger.accounts,
    name: choices.name ?? suggestedName(file.name, read),
    period,
    stored: isDone ? NOTHING_NEW : null,
  };
  if (read && period && period.from <= period.to && period.to <= today) {
    const ready = { ...report, read, period, digest, isRepeat };
    const opened = read.placements.filter(({ account }) => !account).length;
    // Only growth is refused, so a member who is already past a limit keeps what they have.
    if (opened > 0) checkLimit('accounts', report.accounts.length + opened);
    checkArrival(draft, sourcesOf(read), period);
    report.stored = storeFile(draft, request, ready);
    if (report.stored.added > 0) checkLimit('rows', draft.ledger.rows.length);
  }
  return report;
}

function sourcesOf(read: ReadFile | null): SourceAccount[] {
  return (read?.placements ?? []).map(({ source }) => source);
}

function periodOf(
  { reading }: ReadFile,
  { from, to }: FileChoices,
  today: Day,
): DayRange | null {
  const found =
    reading.outcome === 'read' && statementPeriod(reading.accounts, today);
  return found ? { from: from ?? found.from, to: to ?? found.to } : null;
}
