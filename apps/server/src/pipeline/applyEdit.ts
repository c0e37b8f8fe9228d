import { laterDay } from '@finance-habit/core/calendar';
import { commonestCurrency } from '@finance-habit/core/ledger';
import type { Draft } from '../db/draft';
import { firstChangedDay, firstDayOf } from './changedFrom';
import { derive } from './derive';
import { applyNewRules } from './ledger/newRules';
import { flagUnusualRows } from './ledger/unusual';
import { localTime, nextDueAt } from './localTime';
import { refreshFeeds } from './refreshFeeds';
import { isOutdated, RULES_VERSION } from './rulesVersion';

/** Changes facts. It runs again when another process wrote first, so it must touch only the draft. */
export type Edit = (draft: Draft) => void | Promise<void>;

/** The one road for an import, a member's edit and the close of a day: change the facts, then derive the rest. */
export async function applyEdit(
  draft: Draft,
  now: Date,
  edit: Edit,
): Promise<void> {
  const { ledger, profile } = draft;
  if (isOutdated(draft)) applyNewRules(draft);
  keepTime(draft, now);
  if (draft.profile.today > profile.today) refreshFeeds(draft, now);
  await edit(draft);
  // Again, because the edit may have changed the time zone.
  const hour = keepTime(draft, now);
  if (draft.ledger.accounts !== ledger.accounts) followCurrency(draft);
  const changedFrom =
    draft.currency === profile.currency && !isOutdated(draft)
      ? firstChangedDay(ledger, draft.ledger)
      : firstDayOf(draft.ledger);
  if (changedFrom) flagUnusualRows(draft, changedFrom);
  derive({
    draft,
    history: draft.history,
    today: draft.profile.today,
    now,
    hour,
    changedFrom,
  });
  draft.updateProfile({ rulesVersion: RULES_VERSION });
}

/** Returns the hour. After travelling west a closed day stays closed, and today waits at its first hour. */
function keepTime(draft: Draft, now: Date): number {
  const { timezone } = draft.profile;
  const local = localTime(now, timezone);
  const today = laterDay(draft.profile.today, local.day);
  draft.updateProfile({ today, dueAt: nextDueAt(today, timezone, now) });
  return local.day === today ? local.hour : 0;
}

/** The main currency is the first link's, or the member's choice, for as long as an account uses it. */
function followCurrency(draft: Draft): void {
  const { accounts, rows } = draft.ledger;
  const isHeld = accounts.some(({ currency }) => currency === draft.currency);
  const isFixed =
    draft.profile.hasChosenCurrency ||
    draft.saved.ledger.accounts.some(({ id }) =>
      accounts.some((one) => one.id === id),
    );
  if (isFixed && isHeld) return;
  const currency = commonestCurrency(rows);
  if (currency) draft.updateProfile({ currency, hasChosenCurrency: false });
}
