import type { Day, DayRange } from '@finance-habit/core/calendar';
import { gapsIn, statementPeriod } from '@finance-habit/core/intake';
import type { Account } from '@finance-habit/core/ledger';
import { breather } from '../../../db/breathe';
import { links } from '../../../db/collections/links';
import type { Draft } from '../../../db/draft';
import { removeLink } from '../removal';
import type { LinkSession } from '../session';
import type { FileChoices, UploadChoices, UploadedFile } from './choices';
import { readFile, type ReadFile } from './readFile';
import { storeFile, suggestedName, type Stored } from './storeFile';

export interface FileReport {
  /** Its place in the upload. */
  index: number;
  fileName: string;
  choices: FileChoices;
  /** Null when the member has left the file out. */
  read: ReadFile | null;
  /** The accounts that it could join, those of this upload's earlier files included. */
  accounts: readonly Account[];
  name: string;
  period: DayRange | null;
  /** The holes that its rows leave in `period`. */
  gaps: DayRange[];
  /** Null when the file could not be read, or its period is impossible. */
  stored: Stored | null;
}

export interface UploadReport {
  files: FileReport[];
  clearsSample: boolean;
  /** Every file is read, and every warning answered. */
  isReady: boolean;
}

/** Takes the files into `draft`. A preview does the same on a draft that is thrown away, so the two always agree. */
export async function takeFiles(
  draft: Draft,
  session: Pick<LinkSession, 'id' | 'linkId' | 'currency'>,
  uploaded: readonly UploadedFile[],
  choices: UploadChoices,
  now: Date,
): Promise<UploadReport> {
  const sample = draft.all(links).find(({ source }) => source === 'sandbox');
  if (sample) removeLink(draft, sample);
  const files: FileReport[] = [];
  const breathe = breather();
  for (const [index, file] of uploaded.entries()) {
    const own = choices.files[index] ?? {};
    const read = own.skipped ? null : await readFile(draft, file, own, session);
    const period = read && periodOf(read, own, draft.profile.today);
    const sources = (read?.placements ?? []).map(({ source }) => source);
    const report: FileReport = {
      index,
      fileName: file.name,
      choices: own,
      read,
      accounts: draft.ledger.accounts,
      name: own.name ?? suggestedName(file.name, read),
      period,
      gaps: period ? gapsIn(sources, period) : [],
      stored: null,
    };
    const isPossible =
      period && period.from <= period.to && period.to <= draft.profile.today;
    if (read && isPossible) {
      const details = { ...report, read, period };
      report.stored = await storeFile(draft, session, details, now);
    }
    files.push(report);
    await breathe();
  }
  const included = files.filter(({ read }) => read);
  return {
    files,
    clearsSample: sample !== undefined,
    isReady: included.length > 0 && included.every(isSettled),
  };
}

export function sumOf(
  { files }: UploadReport,
  count: 'added' | 'alreadyThere',
): number {
  return files.reduce((sum, { stored }) => sum + (stored?.[count] ?? 0), 0);
}

export function changesAnything({ files }: UploadReport): boolean {
  return files.some(({ stored }) => stored?.isNews);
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

/** An account keeps its currency for life, so none is opened in one that was only guessed. */
export function lacksCurrency({ read, choices }: FileReport): boolean {
  return (
    read?.reading.outcome === 'read' &&
    !read.reading.namesCurrency &&
    !choices.currency &&
    read.placements.some(({ account }) => !account)
  );
}

function isSettled(file: FileReport): boolean {
  const { read, stored, choices } = file;
  return (
    stored !== null &&
    !lacksCurrency(file) &&
    (read?.placements ?? []).every(
      ({ account, doubt }, index) =>
        !doubt || choices.accounts?.[index]?.confirmed === account?.id,
    )
  );
}
