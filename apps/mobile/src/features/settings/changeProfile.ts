import type { BodyOf } from '@finance-habit/contract';
import { queueEdit } from '@/store';

export function changeProfile(body: BodyOf<'PATCH /me'>): void {
  queueEdit('PATCH /me', { body }, [{ view: 'user', set: body }]);
}
