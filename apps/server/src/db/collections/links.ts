import type { LinkRecord } from '@finance-habit/contract';
import { collection } from '../collection';

export type StoredLink = LinkRecord;

export const links = collection<StoredLink>('links');
