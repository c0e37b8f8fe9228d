import type { StandInOptions, Synced } from '@finance-habit/server/testing';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

/** What a release left behind, beside its database. */
export interface Release {
  /** The server's clock. */
  now: string;
  phoneTime: number;
  /** The first has the phone. */
  members: { email: string; password: string; facts: Facts }[];
  disk: [key: string, value: string][];
  keychain: [key: string, secret: string][];
  /** The transaction that the queued edit excludes. */
  queuedRowId: string;
}

type Facts = Record<string, object>;

export const FIXTURES = join(__dirname, 'fixtures');
export const DATABASE = 'database.sqlite';
const REST = 'release.json.gz';

/** It seals nothing but these invented members. */
const TEST_ONLY_KEY = Buffer.from('test-only key for kept releases.');

/** What no later release may change. Wording and derived figures may. */
const LASTING_FIELDS = new Set(
  `amount bestScore bestStreak category changePct code currency date description
  displayName due earnedOn excluded fileName friendCode limit name note quietStart state
  status target targetAmount targetDate tier timezone trialEndsAt userCategory`.split(
    /\s+/,
  ),
);

export function storageAt(file: string): StandInOptions['storage'] {
  return {
    location: { file },
    keySource: { base64: TEST_ONLY_KEY.toString('base64') },
  };
}

/** A purchase that was refunded in full is set aside by the rules, not by the member. */
function asChosen(record) {
  return 'excluded' in record
    ? { ...record, excluded: !!record.userAside }
    : record;
}

export function factsOf({ cursor, ...records }: Partial<Synced>): Facts {
  const lasting = (record: object) =>
    Object.fromEntries(
      Object.entries(asChosen(record)).filter(([field]) =>
        LASTING_FIELDS.has(field),
      ),
    );
  return Object.fromEntries(
    Object.entries(records).flatMap(([name, held]) =>
      [held ?? []]
        .flat()
        .map((one) => [`${name} ${one.id ?? ''}`, lasting(one)]),
    ),
  );
}

/** Without what a later release's rules may rightly decide otherwise: notices, unread cards, unconfirmed series, spent reminders and ranking. */
export function ownFacts(facts: Facts, now: string): Facts {
  return Object.fromEntries(
    Object.entries(facts).filter(
      ([key, { state, status, due }]) =>
        !/^(notices|lessons) /.test(key) &&
        state !== 'new' &&
        status !== 'detected' &&
        !(due < now.slice(0, 10)),
    ),
  );
}

export function saveRelease(folder: string, release: Release) {
  writeFileSync(join(folder, REST), gzipSync(JSON.stringify(release)));
}

export function readRelease(folder: string): Release {
  return JSON.parse(gunzipSync(readFileSync(join(folder, REST))).toString());
}
