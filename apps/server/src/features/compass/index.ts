import type {
  compassApi,
  CompassRecord,
  InMinorUnits,
} from '@finance-habit/contract';
import {
  compassReport,
  LEARNING_DAYS,
  type CurrentCompass,
} from '@finance-habit/core/compass';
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
import type { Wording } from '../../i18n';
import { compassReason } from './reason';

export { compassReason };

function present(
  current: CurrentCompass,
  wording: Wording,
): InMinorUnits<CompassRecord> {
  const { reason } = current;
  const { kind } = reason;
  const isUnrated =
    kind === 'learning' || kind === 'missingDays' || kind === 'noUsual';
  return {
    ...current,
    reason: compassReason(current, wording),
    unrated: isUnrated ? kind : null,
    learnedDays:
      reason.kind === 'learning' ? LEARNING_DAYS - reason.daysLeft : null,
  };
}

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
        today: asked ?? today,
        essentials: essentialCategories(member.all(insights)),
      });
      return { ...report, compass: present(report.compass, wording) };
    },
  },
  lists: { compassMonths: synced(compassMonths) },
  views: { compass: synced(compass, present) },
};
