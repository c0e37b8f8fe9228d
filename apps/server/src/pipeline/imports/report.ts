import type { DayRange } from '@finance-habit/core/calendar';
import type { Counts } from '@finance-habit/core/intake';
import type { Account } from '@finance-habit/core/ledger';
import { isUnproved } from '../../banks/statements';
import type { FileChoices } from './choices';
import type { ReadFile } from './readFile';

export interface Stored extends Counts {
  /** Null for a file that was uploaded before and says nothing new. */
  uploadId: string | null;
  /** False when the ledger already held all that the file says. */
  isNews: boolean;
  /** The days in or beside the file that no statement or evidence covers. */
  gaps: DayRange[];
}

export interface FileReport {
  /** Its place in the upload. */
  index: number;
  fileName: string;
  choices: FileChoices;
  /** Null when the member has left the file out, or it came unattended and was uploaded before. */
  read: ReadFile | null;
  /** The accounts that it could join, those of this upload's earlier files included. */
  accounts: readonly Account[];
  name: string;
  period: DayRange | null;
  /** Null when the file could not be read, or its period is impossible. */
  stored: Stored | null;
}

export interface ImportReport {
  /** Only a draft with the outcome "stored" may be kept. */
  outcome: 'stored' | 'needsAnswer';
  files: FileReport[];
  clearsSample: boolean;
  /** Every file is read, and every question and warning about it answered. */
  isReady: boolean;
}

export function sumOf({ files }: ImportReport, count: keyof Counts): number {
  return files.reduce((sum, { stored }) => sum + (stored?.[count] ?? 0), 0);
}

export function changesAnything({ files }: ImportReport): boolean {
  return files.some(({ stored }) => stored?.isNews);
}

/** No account is opened in a currency that was only guessed. */
export function lacksCurrency({ read, choices }: FileReport): boolean {
  return (
    read?.reading.outcome === 'read' &&
    !read.reading.namesCurrency &&
    !choices.currency &&
    read.placements.some(({ account }) => !account)
  );
}

export function isSettled(file: FileReport): boolean {
  const { read, stored, choices } = file;
  return (
    stored !== null &&
    !lacksCurrency(file) &&
    (read?.placements ?? []).every(
      ({ account, type, doubt }, index) =>
        type !== null &&
        (!doubt || choices.accounts?.[index]?.confirmed === account?.id),
    )
  );
}

/** True for a file that says nothing new, or continues known accounts with nothing that a preview would ask or point out. */
export function isPlain({ read, stored }: FileReport): boolean {
  if (!stored) return false;
  return (
    !stored.isNews ||
    (read?.reading.outcome === 'read' &&
      read.reading.cautions.length === 0 &&
      !isUnproved(read.reading) &&
      read.placements.every(({ account, doubt }) => account && !doubt) &&
      stored.gaps.length === 0)
  );
}
