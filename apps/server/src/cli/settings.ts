import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { OperatorError } from '../db/operatorError';
import type { Settings } from '../pipeline/services';
import { RESIDENT_WORKERS } from '../workers/pool';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const isRange = (text: string): boolean =>
  NAMED_RANGES.includes(text) ||
  ((text.includes('/') ? ipaddr.isValidCIDR(text) : ipaddr.isValid(text)) &&
    /[.:]/.test(text) &&
    !text.endsWith('/0'));

function wholeNumber(least: number): z.ZodType<number> {
  const error = `must be a whole number, ${least} or more`;
  return z.coerce.number({ error }).int({ error }).min(least, { error });
}

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be like https://money.example' })
  .transform((url) => url.replace(/\/+$/, ''));

const variables = z
  .object({
    PUBLIC_URL: webAddress,
    ALLOWED_ORIGIN: z.string(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((range) => isRange(range.trim())),
        "must list the proxy's addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8: believing every caller would let any of them dodge the limits",
      ),
    SIGN_UPS_PER_HOUR: wholeNumber(0),
    WORKERS: wholeNumber(RESIDENT_WORKERS),
    WORKER_MEGABYTES: wholeNumber(96),
  })
  .partial();

export function settingsFromEnvironment(): Omit<Settings, 'localBilling'> & {
  mostWorkers: number;
  heapMegabytes: number;
} {
  const given = Object.entries(process.env).filter(([, value]) => value);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    const causes = error.issues.map(
      ({ path, message }) => `${path.join()} ${message}.`,
    );
    throw new OperatorError(causes.join('\n'));
  }
  return {
    publicUrl: data.PUBLIC_URL,
    allowedOrigin: data.ALLOWED_ORIGIN,
    trustProxy: data.TRUST_PROXY,
    signUpsPerHour: data.SIGN_UPS_PER_HOUR,
    mostWorkers: data.WORKERS ?? 4,
    heapMegabytes: data.WORKER_MEGABYTES ?? 512,
  };
}
