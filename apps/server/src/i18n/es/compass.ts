import type * as en from '../en/compass';

export const compass: typeof en.compass = {};
