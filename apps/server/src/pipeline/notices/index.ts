import type { Derivation } from '../derivation';
import { badgeNotices } from './badge';
import { billNotices } from './bill';
import { compassNotices } from './compass';
import { adviceNotices, reminderNotices } from './goal';
import { reloginNotices } from './relogin';
import type { NoticeSource, RaisedNotice } from './source';
import { unusualNotices } from './unusual';
import { updateNotices } from './update';
import { weeklyNotices } from './weekly';

const SOURCES: readonly NoticeSource[] = [
  unusualNotices,
  reloginNotices,
  billNotices,
  compassNotices,
  reminderNotices,
  adviceNotices,
  updateNotices,
  weeklyNotices,
  badgeNotices,
];

export function raisedNotices(derivation: Derivation): RaisedNotice[] {
  return SOURCES.flatMap((source) => source(derivation));
}
