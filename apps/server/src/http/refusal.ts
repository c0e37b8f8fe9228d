import type { Problem } from '@finance-habit/contract';
import type { Texts } from '../i18n';

type Words = (texts: Texts) => Omit<Problem, 'code'>;

/** An answer other than success that the member can act on. It is worded last, in their language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: Words,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

export function refusal(
  status: number,
  code: string,
  message: (texts: Texts) => string,
): Refusal {
  return new Refusal(status, code, (texts) => ({ message: message(texts) }));
}

/** `fields` gives the message to show beside each field that is wrong. */
export function invalidFields(
  fields: (texts: Texts) => Record<string, string>,
): Refusal {
  return new Refusal(400, 'invalid', (texts) => ({
    message: Object.values(fields(texts)).join(' '),
    fields: fields(texts),
  }));
}

function notFound(): Refusal {
  return refusal(404, 'not_found', ({ refusals }) => refusals.notFound);
}

export function signedOut(): Refusal {
  return refusal(401, 'signed_out', ({ refusals }) => refusals.signedOut);
}

export function premiumRequired(): Refusal {
  return refusal(403, 'premium_required', (t) => t.refusals.premiumRequired);
}

export function bodyTooLarge(): Refusal {
  return refusal(413, 'too_large', ({ refusals }) => refusals.tooLarge);
}

export function serverBusy(): Refusal {
  return refusal(503, 'busy', ({ refusals }) => refusals.serverBusy);
}

export function throttled(waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / 60_000);
  return new Refusal(
    429,
    'throttled',
    ({ refusals }) => ({ message: refusals.throttled(minutes) }),
    Math.ceil(waitMs / 1000),
  );
}

/** The value, or a 404 when it is missing. Another member's id is missing too. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}
