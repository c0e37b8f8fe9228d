import type * as en from '../en/friends';

export const friends: typeof en.friends = {};
