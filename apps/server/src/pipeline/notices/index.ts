import type { Derivation } from '../derivation';
import { badgeNotices } from './badge';
import { billNotices } from './bill';
import { cardNotices, reminderNotices } from './cards';
import { compassNotices } from './compass';
import { reloginNotices } from './relogin';
import type { NoticeSource, RaisedNotice } from './source';
import { updateNotices } from './update';

const SOURCES: readonly NoticeSource[] = [
  reloginNotices,
  billNotices,
  compassNotices,
  reminderNotices,
  cardNotices,
  updateNotices,
  badgeNotices,
];

export function raisedNotices(derivation: Derivation): RaisedNotice[] {
  return SOURCES.flatMap((source) => source(derivation));
}
