import type { links as source } from '../en/links';

export const links: typeof source = {};
