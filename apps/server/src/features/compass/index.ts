import type { compassApi } from '@finance-habit/contract';
import { compassReport } from '@finance-habit/core/compass';
import { essentialCategories } from '@finance-habit/core/insights';
import {
  compass,
  compassMonths,
  storedSnapshots,
} from '../../db/collections/compass';
import { insights } from '../../db/collections/insights';
import { billChoicesOf } from '../../db/collections/series';
import { synced, type Feature } from '../../http/feature';
import { refusal } from '../../http/refusal';
import { situationOf } from '../../pipeline/derive/verdict';
import { presentCompass } from './present';

export { presentCompass };
export { monthResult } from './verdict';

export const compassFeature: Feature<typeof compassApi> = {
  handlers: {
    'GET /compass': ({ member, query: { day: asked }, today, wording }) => {
      const day = asked
        ? storedSnapshots(member, { from: asked, to: asked })[0]?.date
        : member.view(compass)?.date;
      if (!day) throw refusal(404, 'not_found', (t) => t.compass.noData);
      const report = compassReport({
        history: member.history,
        ledgerRows: member.ledger.rows,
        choices: billChoicesOf(member),
        day,
        situation: asked ? { today: asked } : situationOf(member, today),
        essentials: essentialCategories(member.all(insights)),
      });
      return { ...report, compass: presentCompass(report.compass, wording) };
    },
  },
  lists: { compassMonths: synced(compassMonths) },
  views: { compass: synced(compass, presentCompass) },
};
