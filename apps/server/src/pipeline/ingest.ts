import {
  takeIn,
  takeInByStep,
  type Intake,
  type SourceAccount,
  type Upload,
} from '@finance-habit/core/intake';
import type { Account } from '@finance-habit/core/ledger';
import { breather } from '../db/breathe';
import type { Draft } from '../db/draft';
import { idSequence, newId } from '../db/ids';

const MASK_LENGTH = 4;

export function maskOf({ mask, key }: SourceAccount): string {
  return mask ?? (key ?? '').replace(/\D/g, '').slice(-MASK_LENGTH);
}

/** Adds an account without rows or coverage, for a source to be delivered into. */
export function openAccount(
  draft: Draft,
  source: SourceAccount,
  details: Pick<Account, 'itemId' | 'name' | 'type'> & { id?: string },
): Account {
  const account: Account = {
    ...details,
    id: details.id ?? newId(),
    mask: maskOf(source),
    currency: source.currency,
    currentBalance: null,
    balanceDate: null,
    coverage: [],
    closed: false,
    newlyOpened: false,
  };
  const { ledger } = draft;
  draft.setLedger({ ...ledger, accounts: [...ledger.accounts, account] });
  return account;
}

export function ingest(draft: Draft, upload: Omit<Upload, 'newId'>): Intake {
  const intake = takeIn(draft.ledger, { ...upload, newId: idSequence() });
  draft.setLedger(intake.ledger);
  return intake;
}

/** As `ingest`, with pauses for other members' requests: a file may hold years. */
export async function ingestFile(
  draft: Draft,
  upload: Omit<Upload, 'newId'>,
): Promise<Intake> {
  const breathe = breather();
  const steps = takeInByStep(draft.ledger, { ...upload, newId: idSequence() });
  let step = steps.next();
  for (; !step.done; step = steps.next()) await breathe();
  draft.setLedger(step.value.ledger);
  return step.value;
}
