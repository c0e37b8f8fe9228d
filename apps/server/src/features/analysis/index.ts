import type { analysisApi } from '@finance-habit/contract';
import { analysisReport } from '@finance-habit/core/analysis';
import { cashFlow, USUAL_WEEKS } from '@finance-habit/core/cashflow';
import { buildHistory, type History } from '@finance-habit/core/ledger';
import { deliveries } from '../../db/collections/ledger';
import type { Member } from '../../db/member';
import type { Feature } from '../../http/feature';
import { found } from '../../http/refusal';

function accountHistory({ ledger }: Member, accountId: string): History {
  const account = found(ledger.accounts.find(({ id }) => id === accountId));
  const rows = ledger.rows.filter((row) => row.accountId === accountId);
  return buildHistory([account], rows, account.currency);
}

export const analysisFeature: Feature<typeof analysisApi> = {
  handlers: {
    'GET /cashflow': ({
      member,
      query: { accountId, weeks = USUAL_WEEKS },
    }) => ({
      cashFlow: cashFlow(
        accountId ? accountHistory(member, accountId) : member.history,
        weeks,
        member
          .all(deliveries)
          .flatMap(({ accountId: id, balance }) =>
            balance ? { accountId: id, ...balance } : [],
          ),
      ),
    }),

    'GET /analysis': ({ member, query }) => ({
      analysis: analysisReport(member.history, query.month),
    }),
  },
  lists: {},
  views: {},
};
