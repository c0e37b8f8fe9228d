import type { notices as source } from '../en/notices';

export const notices: typeof source = {};
