import type { compass as source } from '../en/compass';

export const compass: typeof source = {};
