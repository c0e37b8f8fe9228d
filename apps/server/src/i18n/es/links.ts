import type * as en from '../en/links';

export const links: typeof en.links = {};
