import type { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Route {
  summary: string;
  /** `member` needs an access token, and `premium` also needs a trial or a purchase. `uploader` takes an upload key too. */
  access: 'public' | 'uploader' | 'member' | 'premium';
  /** The body is multipart, with each file in a part named `file`. */
  takesFiles?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  output: z.ZodType;
  /** Set when `output` is a file's text and not JSON. */
  file?: { type: string; name: string };
}

/**
 * One subject's share of the API. A synced record with `premium: true` is kept
 * from free members, by the server and by the app's cache.
 */
export interface Subject {
  routes: Record<`${Method} /${string}`, Route>;
  /** Records with an `id`, which `GET /sync` sends as they change. */
  lists: Record<string, z.ZodType<{ id: string }>>;
  /** Single records, which `GET /sync` sends whole when they change. */
  views: Record<string, z.ZodType>;
}
