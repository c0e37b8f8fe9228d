import type { Language } from '@finance-habit/core/member';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { storageFaultOf } from '../db/engine';
import { textsFor } from '../i18n';
import { LIMITS, PastLimit } from '../pipeline/imports';
import { MemberBusy, MemberGone } from '../pipeline/members';
import { bodyTooLarge, Refusal, refusal, signedOut } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** The member's own language, once the request is known to be theirs. */
    language?: Language;
  }
}

export function languageOf(request: FastifyRequest): Language {
  const asksForSpanish = /^es\b/i.test(
    request.headers['accept-language'] ?? '',
  );
  return request.language ?? (asksForSpanish ? 'es' : 'en');
}

export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return invalidInput(error);
  if (error instanceof MemberGone) return signedOut();
  if (error instanceof MemberBusy) {
    return refusal(503, 'busy', (t) => t.refusals.busy);
  }
  if (error instanceof PastLimit) {
    const { code, limit } = error;
    return refusal(413, code, (t) =>
      t.refusals.pastLimit[limit](LIMITS[limit]),
    );
  }
  const fault = storageFaultOf(error);
  if (fault === 'full') {
    return refusal(507, 'storage_full', (t) => t.refusals.storageFull);
  }
  if (fault) {
    return refusal(503, 'storage_down', (t) => t.refusals.storageUnreachable);
  }
  const { statusCode = 500, message } = error as Error & {
    statusCode?: number;
  };
  if (statusCode === 413) return bodyTooLarge();
  return statusCode < 500
    ? refusal(statusCode, 'invalid', (t) => t.refusals.invalid(message))
    : refusal(500, 'unexpected', (t) => t.refusals.unexpected);
}

/** Only the kind and the place: a message or a URL may hold a token or a member's text. */
export function loggable(error: unknown): object {
  const { name, code, stack = '' } = error as Error & { code?: string };
  const frames = stack.split('\n').filter((line) => /^ {4}at /.test(line));
  return { error: name, code, at: frames.map((line) => line.trim()) };
}

export function sendRefusal(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, words, retryAfterSeconds } = refusalFor(error);
  if (status >= 500) {
    request.log.error({ route: request.routeOptions.url, ...loggable(error) });
  }
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply
    .status(status)
    .send({ code, ...words(textsFor(languageOf(request))) });
}

function invalidInput({ issues }: ZodError): Refusal {
  const causes = issues.map(({ path, message }): [string, string] => [
    path.join('.') || 'body',
    message,
  ]);
  const summary = causes.map(([field, why]) => `${field}: ${why}.`).join(' ');
  return new Refusal(400, 'invalid', ({ refusals }) => ({
    message: refusals.invalid(summary),
    fields: Object.fromEntries(causes),
  }));
}
