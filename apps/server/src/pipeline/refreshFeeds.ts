import type { Draft } from '../db/draft';

/** Runs when the member reaches a new day, which is `draft.profile.today`. */
export function refreshFeeds(_draft: Draft, _now: Date): void {}
