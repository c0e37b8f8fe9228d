import { randomBytes } from 'node:crypto';

const SEQUENCE_LENGTH = 4;

export function newId(): string {
  return randomBytes(12).toString('base64url');
}

/**
 * Sorts by `sequence`, and is short, since each of its rows' ids starts with it. The random
 * part keeps a row of an undone upload from sharing its id with one of the next.
 */
export function deliveryId(sequence: number): string {
  const place = sequence.toString(36).padStart(SEQUENCE_LENGTH, '0');
  return place + randomBytes(3).toString('base64url');
}

export function sequenceOf(id: string = '0'): number {
  return parseInt(id.slice(0, SEQUENCE_LENGTH), 36);
}
