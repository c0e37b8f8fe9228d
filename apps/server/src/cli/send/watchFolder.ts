import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { OperatorError } from '../../db/operatorError';
import { sendStatement, type Destination } from './sendStatement';
import { openSentLog } from './sentLog';

interface Sighting {
  /** Changes whenever the file is written. */
  stamp: string;
  since: number;
  isHandled: boolean;
}

const LOOK_EVERY_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;
/** No system says when a file is complete, so it must lie still for this long. */
const STILL_FOR_MS = 5_000;
/** Hidden files, and what browsers and editors call a file until it is whole. */
const UNFINISHED = /^[.~]|\.(crdownload|download|part|partial|tmp)$/i;

/** Looks in place of listening, because synced and network folders send no events. It ends only when the key does. */
export async function watchFolder(
  destination: Destination,
  folder: string,
): Promise<never> {
  let sightings = await look(folder, new Map());
  const sent = await openSentLog(destination);
  console.log(`Watching ${folder}`);
  for (let wait = LOOK_EVERY_MS; ;) {
    await pause(wait);
    // A folder on a drive that is unplugged comes back.
    sightings = await look(folder, sightings).catch(() => sightings);
    let isAway = false;
    for (const [path, sighting] of sightings) {
      if (sighting.isHandled || Date.now() - sighting.since < STILL_FOR_MS) {
        continue;
      }
      // Earlier files may have taken a while.
      if ((await stampOf(path)) !== sighting.stamp) continue;
      const attempt = await sendStatement(
        destination,
        path,
        sent.digests,
      ).catch((error: Error) => {
        if (error instanceof OperatorError) throw error;
        return { outcome: 'skipped', message: error.message } as const;
      });
      isAway = attempt.outcome === 'away';
      console.log(`${path}: ${attempt.message}${isAway ? '; will retry' : ''}`);
      if (isAway) break;
      sighting.isHandled = true;
      if (attempt.outcome === 'sent') await sent.add(attempt.digest as string);
    }
    wait = isAway ? Math.min(wait * 2, LONGEST_WAIT_MS) : LOOK_EVERY_MS;
  }
}

/** Oldest first, so that each statement continues the one before. */
async function look(
  folder: string,
  earlier: ReadonlyMap<string, Sighting>,
): Promise<Map<string, Sighting>> {
  const found: [path: string, sighting: Sighting][] = [];
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const stamp = UNFINISHED.test(name) ? null : await stampOf(path);
    if (!stamp) continue;
    const known = earlier.get(path);
    const fresh = { stamp, since: Date.now(), isHandled: false };
    found.push([path, known?.stamp === stamp ? known : fresh]);
  }
  found.sort(([, a], [, b]) => parseFloat(a.stamp) - parseFloat(b.stamp));
  return new Map(found);
}

/** Null for anything but a file with something in it. */
async function stampOf(path: string): Promise<string | null> {
  const stats = await stat(path).catch(() => null);
  return stats?.isFile() && stats.size > 0
    ? `${stats.mtimeMs} ${stats.size}`
    : null;
}
