import type { seriesApi } from '@finance-habit/contract';
import { decisionFor, findSeries } from '@finance-habit/core/recurring';
import { series, seriesDecisions } from '../../db/collections/series';
import { synced, type Feature } from '../../http/feature';
import { found } from '../../http/refusal';

export const seriesFeature: Feature<typeof seriesApi> = {
  handlers: {
    'GET /series': ({ member }) => ({
      series: member
        .all(series)
        .sort((a, b) => a.nextDate.localeCompare(b.nextDate)),
    }),

    'PATCH /series/:id': async ({ params, body: { status }, write }) => {
      const saved = await write((draft) => {
        const { id } = found(draft.get(series, params.id));
        const { merchantKey, amount, charges } = found(
          findSeries(draft.history).find((one) => one.id === id),
        );
        const earlier = decisionFor(draft.all(seriesDecisions), charges);
        if (earlier) draft.remove(seriesDecisions, earlier.id);
        if (status === 'detected') return;
        draft.put(seriesDecisions, { id, merchantKey, amount, status });
      });
      return found(saved.get(series, params.id));
    },
  },
  lists: { series: synced(series) },
  views: {},
};
