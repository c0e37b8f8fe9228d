import { wordRefusal } from '../../banks/statements';
import { newId } from '../../db/ids';
import type { MemberCall } from '../../http/feature';
import type { Form } from '../../http/form';
import { refusal } from '../../http/refusal';
import {
  changesAnything,
  sumOf,
  takeFiles,
  type FileReport,
  type UploadReport,
} from '../links';

type Call = MemberCall<'POST /statements'>;

interface Outcome {
  added: number;
  isNews: boolean;
  /** The files that need the member. */
  unsettled: Form['files'];
}

/** Thrown inside a write, so that nothing of it is kept. */
class NotAllPlain extends Error {
  constructor(readonly arePlain: readonly boolean[]) {
    super('A file needs an answer');
  }
}

class NothingNew extends Error {}

/** Stores the files that plainly continue a known account. One that cannot be read refuses them all. */
export async function storePlainFiles(
  call: Call,
  files: Form['files'] = call.files,
): Promise<Outcome> {
  const outcome: Outcome = { added: 0, isNews: false, unsettled: [] };
  if (files.length === 0) return outcome;
  try {
    await call.write(async (draft) => {
      const choices = { files: {}, replace: false };
      const report = await takeFiles(
        draft,
        { id: newId() },
        files,
        choices,
        call.now,
      );
      refuseUnreadable(report, call);
      const arePlain = report.files.map(
        (file) => !report.clearsSample && isPlain(file),
      );
      if (arePlain.includes(false)) throw new NotAllPlain(arePlain);
      if (!changesAnything(report)) throw new NothingNew();
      outcome.added = sumOf(report, 'added');
      outcome.isNews = true;
    });
    return outcome;
  } catch (error) {
    if (error instanceof NothingNew) return outcome;
    if (!(error instanceof NotAllPlain)) throw error;
    // Again without the others, on which they may have leaned.
    const plain = files.filter((_, at) => error.arePlain[at]);
    const rest = await storePlainFiles(call, plain);
    const unsettled = files.filter((file) => !plain.includes(file));
    return { ...rest, unsettled: [...unsettled, ...rest.unsettled] };
  }
}

function isPlain({ read, stored, gaps }: FileReport): boolean {
  if (!stored || read?.reading.outcome !== 'read') return false;
  return (
    !stored.isNews ||
    (gaps.length === 0 &&
      read.reading.cautions.length === 0 &&
      read.placements.every(({ account, doubt }) => account && !doubt))
  );
}

function refuseUnreadable({ files }: UploadReport, { wording }: Call): void {
  for (const { read, fileName } of files) {
    if (read?.reading.outcome !== 'refused') continue;
    const cause = wordRefusal(read.reading.refusal, wording.language);
    throw refusal(422, 'unreadable', ({ updates }) =>
      updates.unreadable(fileName, cause),
    );
  }
}
