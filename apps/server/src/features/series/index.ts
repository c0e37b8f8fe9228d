import type { SeriesRecord, seriesApi } from '@finance-habit/contract';
import {
  decisionFor,
  latestOf,
  plannedSeries,
} from '@finance-habit/core/recurring';
import {
  series,
  seriesAdditions,
  seriesDecisions,
} from '../../db/collections/series';
import type { Draft } from '../../db/draft';
import { synced, type Feature } from '../../http/feature';
import { found } from '../../http/refusal';
import { addSeries } from './add';

export const seriesFeature: Feature<typeof seriesApi> = {
  handlers: {
    'GET /series': ({ member }) => ({
      series: member
        .all(series)
        .sort((a, b) => a.nextDate.localeCompare(b.nextDate)),
    }),

    'POST /series': async ({ body, write }) => {
      const added = { id: body.transactionId, cadence: body.cadence };
      const saved = await write((draft) => addSeries(draft, added));
      return found(saved.get(series, added.id));
    },

    'GET /series/:id': ({ member, params }) =>
      found(member.get(series, params.id)),

    'PATCH /series/:id': async ({ params, body: { status }, write }) => {
      const saved = await write((draft) => decide(draft, params.id, status));
      return found(saved.get(series, params.id));
    },

    'DELETE /series/:id': async ({ params, write }) => {
      await write((draft) => {
        if (draft.get(series, params.id)?.added) {
          draft.remove(seriesAdditions, params.id);
        } else {
          decide(draft, params.id, 'ignored');
        }
      });
      return {};
    },
  },
  lists: { series: synced(series) },
  views: {},
};

function decide(
  draft: Draft,
  id: string,
  status: SeriesRecord['status'],
): void {
  if (found(draft.get(series, id)).added) {
    const addition = found(draft.get(seriesAdditions, id));
    draft.put(seriesAdditions, {
      ...addition,
      isIgnored: status === 'ignored',
    });
    return;
  }
  const { merchantKey, charges } = found(
    plannedSeries(draft.history, draft.all(seriesAdditions)).find(
      (one) => one.id === id,
    ),
  );
  const earlier = decisionFor(draft.all(seriesDecisions), charges);
  if (earlier) draft.remove(seriesDecisions, earlier.id);
  if (status === 'detected') return;
  const { amount } = latestOf(charges);
  draft.put(seriesDecisions, { id, merchantKey, amount, status });
}
