import type { transactionsApi } from '@finance-habit/contract';
import { editMerchant, editRow, editRows } from '@finance-habit/core/intake';
import {
  CATEGORY_NAMES,
  categoryOf,
  LAST_DAY,
  searchFor,
  within,
} from '@finance-habit/core/ledger';
import { toDecimal } from '@finance-habit/core/money';
import { merchantRules } from '../../db/collections/ledger';
import { synced, type Feature } from '../../http/feature';
import { found } from '../../http/refusal';
import { renameInCards } from './renameInCards';

export const transactionsFeature: Feature<typeof transactionsApi> = {
  handlers: {
    'GET /transactions': ({ member, query }) => {
      const { from = '', to = LAST_DAY, search, limit } = query;
      const dated = within(member.ledger.rows, { from, to });
      const names = CATEGORY_NAMES[member.profile.language];
      const rows = search
        ? dated.filter(
            searchFor(search, {
              amountOf: (row) => toDecimal(row.amount, row.currency),
              categoryNameOf: (row) => names[categoryOf(row)],
            }),
          )
        : dated;
      const newest = limit ? rows.slice(-limit) : rows;
      return { count: rows.length, transactions: newest.reverse() };
    },
    'PATCH /transactions/:id': async ({ params, body, write }) => {
      const saved = await write((draft) =>
        draft.setLedger(found(editRow(draft.ledger, params.id, body))),
      );
      return found(saved.ledger.rows.findLast(({ id }) => id === params.id));
    },
    'PATCH /transactions': async ({ body, write }) => {
      await write((draft) =>
        draft.setLedger(found(editRows(draft.ledger, body.ids, body.edit))),
      );
      return {};
    },
    'PATCH /merchants': async ({ body: { merchantKey, edit }, write }) => {
      await write((draft) => {
        draft.setLedger(found(editMerchant(draft.ledger, merchantKey, edit)));
        renameInCards(draft, merchantKey);
      });
      return {};
    },
  },
  lists: { merchantRules: synced(merchantRules) },
  views: {},
};
