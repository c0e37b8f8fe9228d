import { wordRefusal } from '../../banks/statements';
import { newId } from '../../db/ids';
import type { MemberCall } from '../../http/feature';
import type { Form } from '../../http/form';
import { refusal } from '../../http/refusal';
import {
  changesAnything,
  importFor,
  isPlain,
  sumOf,
  type FileReport,
  type ImportReport,
} from '../../pipeline/imports';

type Call = MemberCall<'POST /statements'>;

interface Outcome {
  added: number;
  isNews: boolean;
  /** The files that need the member. */
  unsettled: Form['files'];
}

/** Stores the files that plainly continue a known account. One that cannot be read refuses them all. */
export async function storePlainFiles(
  call: Call,
  files: Form['files'] = call.files,
): Promise<Outcome> {
  if (files.length === 0) return { added: 0, isNews: false, unsettled: [] };
  const request = { id: newId(), now: call.now, files, isUnattended: true };
  const report = await importFor(
    call.services.members,
    call.member.id,
    request,
  );
  if (report.outcome === 'stored') {
    const isNews = changesAnything(report);
    return { added: sumOf(report, 'added'), isNews, unsettled: [] };
  }
  refuseUnreadable(report, call);
  // Again without the others, on which they may have leaned.
  const plain = files.filter(
    (_, at) => !report.clearsSample && isPlain(report.files[at] as FileReport),
  );
  const rest = await storePlainFiles(call, plain);
  const unsettled = files.filter((file) => !plain.includes(file));
  return { ...rest, unsettled: [...unsettled, ...rest.unsettled] };
}

function refuseUnreadable({ files }: ImportReport, { wording }: Call): void {
  for (const { read, fileName } of files) {
    if (read?.reading.outcome !== 'refused') continue;
    const cause = wordRefusal(read.reading.refusal, wording.language);
    throw refusal(422, 'unreadable', ({ updates }) =>
      updates.unreadable(fileName, cause),
    );
  }
}
