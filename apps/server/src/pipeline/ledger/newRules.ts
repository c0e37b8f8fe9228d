import { deriveLedger, firstKeysAfter } from '@finance-habit/core/intake';
import { habits } from '../../db/collections/habits';
import {
  accountSettings,
  firstKeys,
  merchantRules,
} from '../../db/collections/ledger';
import { scenarios } from '../../db/collections/scenarios';
import { seriesDecisions } from '../../db/collections/series';
import type { Draft } from '../../db/draft';
import { factsOf, rederive } from './facts';

/** Derives the whole ledger again, under rules that may name and file its rows differently. */
export function applyNewRules(draft: Draft): void {
  const pointedAt = new Set([
    ...draft.all(merchantRules).map(({ id }) => id),
    ...draft.all(habits).map(({ scopeValue }) => scopeValue),
    ...draft.all(scenarios).map(({ target }) => target),
    ...draft.all(seriesDecisions).map(({ merchantKey }) => merchantKey),
  ]);
  const { rows } = deriveLedger({ ...factsOf(draft), firstKeys: new Map() });
  draft.set(firstKeys, [...firstKeysAfter(draft.ledger.rows, rows, pointedAt)]);
  rederive(
    draft,
    draft.all(accountSettings).map(({ id }) => id),
  );
}
