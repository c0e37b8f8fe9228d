import type { whatif as source } from '../en/whatif';

export const whatif: typeof source = {};
