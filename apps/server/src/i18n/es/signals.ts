import type * as en from '../en/signals';

export const signals: typeof en.signals = {};
