import { MAX_BYTES } from '../../banks/statements';
import {
  waitingStatements,
  type WaitingStatement,
} from '../../db/collections/updates';
import type { Member } from '../../db/member';
import { fileIdOf, keepFile } from '../../db/waitingFiles';
import type { MemberCall } from '../../http/feature';
import { MAX_FILES, type Form } from '../../http/form';
import { refusal } from '../../http/refusal';

const KEPT_MS = 7 * 24 * 3_600_000;

/** Keeps files sealed for a week, until the member answers for them. One that already waits is left as it is. */
export async function holdFiles(
  { services: { vault, members }, member, now }: MemberCall<'POST /statements'>,
  files: Form['files'],
): Promise<void> {
  const expiresAt = now.getTime() + KEPT_MS;
  const held = files.map(({ name, bytes }) => ({
    id: fileIdOf(vault, member.id, bytes),
    fileName: name,
    size: bytes.length,
    receivedAt: now.toISOString(),
    expiresAt: new Date(expiresAt).toISOString(),
    bytes,
  }));
  // Before any bytes are kept, so that refused files cannot fill the disk.
  refuseExcess(member, held);
  for (const { id, bytes } of held) {
    await keepFile(vault, member.id, { id, bytes, expiresAt });
  }
  await members.write(member.id, (draft) => {
    refuseExcess(draft, held);
    for (const { bytes, ...file } of held) {
      if (!draft.get(waitingStatements, file.id)) {
        draft.put(waitingStatements, file);
      }
    }
  });
}

/** All that waits is previewed together, so it must fit in one upload. */
function refuseExcess(member: Member, more: readonly WaitingStatement[]): void {
  const sizes = new Map(
    [...member.all(waitingStatements), ...more].map((one) => [
      one.id,
      one.size,
    ]),
  );
  const total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  if (sizes.size > MAX_FILES || total > MAX_BYTES) {
    throw refusal(409, 'too_many_waiting', (t) => t.updates.tooManyWaiting);
  }
}
