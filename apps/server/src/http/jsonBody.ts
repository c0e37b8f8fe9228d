import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { refusal } from './refusal';

export const JSON_BODY_LIMIT_BYTES = 64 * 1024;

// JSON can spell NUL only this way. An even run of backslashes before it escapes nothing.
const NUL = /(?<!\\)(?:\\\\)*\\u0000/;
const ID_LENGTH = 16;

/** Reads JSON bodies as callers other than our own app send them. */
export function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text: string, done) => {
      // Many clients name the JSON type on every call, with a body or without.
      if (text.trim() === '') return done(null, undefined);
      if (NUL.test(text)) {
        const cause = 'Text cannot hold a NUL character.';
        return done(refusal(400, 'invalid', (t) => t.refusals.invalid(cause)));
      }
      return parse(request, text, (error, body) =>
        done(error, withRepeatableId(request, body)),
      );
    },
  );
}

/** A create that is sent again is skipped, so it must lead to the id that it got the first time. */
function withRepeatableId(
  { method, headers }: FastifyRequest,
  body: unknown,
): unknown {
  const key = headers['idempotency-key'];
  const isRecord = body?.constructor === Object;
  if (method !== 'POST' || !key || !isRecord) return body;
  const digest = createHash('sha256').update(String(key)).digest('base64url');
  return { id: digest.slice(0, ID_LENGTH), ...body };
}
