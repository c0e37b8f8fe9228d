import { send, type ApiRequest } from '@/services/api';
import { CACHE_VERSION, memberValue } from '@/services/cache';
import { afterPaint } from '@/services/frames';
import {
  getState,
  isCurrent,
  setState,
  type CachedReport,
  type Session,
} from '../state';

const BUDGET_CHARACTERS = 500_000;
const MOST_IN_MEMORY = 40;

type Entry = [key: string, report: CachedReport];

const savedReports = memberValue<{ version: number; entries: Entry[] }>(
  'reports',
);

export async function restoreReports(session: Session): Promise<void> {
  const saved = await savedReports.read(session.memberId);
  // Another version's reports are fetched again.
  if (saved?.version === CACHE_VERSION && isCurrent(session)) {
    setState({ reports: Object.fromEntries(saved.entries) });
  }
}

/** `key` is the request as JSON. */
export async function fetchReport(
  key: string,
  premium: boolean,
): Promise<void> {
  const { session, cursor } = getState();
  const data = await send(JSON.parse(key) as ApiRequest);
  const now = getState();
  // A slow answer must not replace a newer one, or outlive the trial.
  const isWanted =
    now.session === session &&
    now.cursor === cursor &&
    (now.isPremium || !premium);
  if (!isWanted) return;
  const others = Object.entries(now.reports).filter(([other]) => other !== key);
  keepReports([[key, { data, cursor, premium }], ...others]);
}

export function purgePremiumReports(): void {
  const entries = Object.entries(getState().reports);
  const free = entries.filter(([, report]) => !report.premium);
  if (free.length < entries.length) keepReports(free);
}

/** `entries` are newest first. */
function keepReports(entries: Entry[]): void {
  if (!getState().session) return;
  setState({ reports: Object.fromEntries(entries.slice(0, MOST_IN_MEMORY)) });
  void afterPaint().then(saveReports);
}

function saveReports(): void {
  const { session, reports } = getState();
  if (!session) return;
  let room = BUDGET_CHARACTERS;
  const fitting = Object.entries(reports).filter((entry) => {
    const size = JSON.stringify(entry).length;
    if (size > room) return false;
    room -= size;
    return true;
  });
  void savedReports.write(session.memberId, {
    version: CACHE_VERSION,
    entries: fitting,
  });
}
