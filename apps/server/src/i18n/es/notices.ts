import type * as en from '../en/notices';

export const notices: typeof en.notices = {};
