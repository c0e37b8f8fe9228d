import { profile } from '../db/collections/profile';
import { SINGLE_ID } from '../db/collection';
import type { Draft } from '../db/draft';
import { newId } from '../db/ids';
import { LEDGER_MONTHS } from '../db/ledgerMonths';
import type { Member } from '../db/member';
import { newMemberDraft } from '../pipeline/newMember';
import type { Services } from '../pipeline/services';

const AT_ONCE = 8;

/** Stores `count` members who each hold a copy of the template's records, under their own keys. */
export async function seedMembers(
  { members, clock }: Services,
  template: Member,
  count: number,
): Promise<string[]> {
  const ids: string[] = [];
  let started = 0;
  async function work(): Promise<void> {
    while (started++ < count) {
      const draft = copyOf(template, clock());
      const credentials = {
        email_key: newId(),
        password_hash: '',
        recovery_hash: '',
      };
      if (await members.store.create(draft, credentials)) ids.push(draft.id);
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return ids;
}

function copyOf(template: Member, now: Date): Draft {
  const draft = newMemberDraft(template.profile, now);
  draft.cacheLedger(template.ledger);
  for (const [name, entries] of template.snapshot.entries) {
    if (name === profile.name || name === LEDGER_MONTHS) continue;
    for (const { id, value } of entries.values()) {
      if (id === SINGLE_ID) draft.set({ kind: 'single', name }, value);
      else if (value)
        draft.put({ kind: 'collection', name }, value as { id: string });
    }
  }
  return draft;
}
