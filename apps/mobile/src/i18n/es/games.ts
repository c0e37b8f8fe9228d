import type { games as source } from '../en/games';

export const games: typeof source = {};
