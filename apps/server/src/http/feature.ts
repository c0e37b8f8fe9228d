import type {
  BodyOf,
  InMinorUnits,
  ListName,
  Lists,
  OutputOf,
  ParamsOf,
  QueryOf,
  RouteKey,
  Routes,
  Subject,
  ViewName,
  Views,
} from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Collection, Single } from '../db/collection';
import type { Member } from '../db/member';
import type { Wording } from '../i18n';
import type { Edit } from '../pipeline/applyEdit';
import type { Services } from '../pipeline/services';
import type { Form } from './form';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Whose request this is. Every route that reads a member has one, and so runs in a worker, in their turn. */
    memberOf?: (request: FastifyRequest) => Promise<string>;
  }
}

export interface Call<Key extends RouteKey> {
  params: ParamsOf<Key>;
  query: QueryOf<Key>;
  body: BodyOf<Key>;
  now: Date;
  services: Services;
  /** The caller's network address, for throttling. */
  ip: string;
  /** Where the caller reaches this server, such as "https://money.example". */
  origin: string;
  /** Empty unless the route takes files. */
  files: Form['files'];
  /** For a success other than 200. */
  answerWith: (status: number) => void;
}

export interface MemberCall<Key extends RouteKey> extends Call<Key> {
  /** The caller as stored when the request arrived. */
  member: Member;
  /** Null when an upload key made the call. */
  sessionId: Routes[Key]['access'] extends 'uploader' ? string | null : string;
  today: Day;
  wording: Wording;
  /** True during a trial too. */
  isPremium: boolean;
  /** Commits the edit with everything derived from it. A repeated idempotency key skips the edit. */
  write: (edit: Edit) => Promise<Member>;
}

type Reply<Key extends RouteKey> = InMinorUnits<OutputOf<Key>>;

export type Handler<Key extends RouteKey> = (
  call: Routes[Key]['access'] extends 'public' ? Call<Key> : MemberCall<Key>,
) => Reply<Key> | Promise<Reply<Key>>;

/** Null keeps the record from the member. It runs again when the record, the language or the tier changes. */
export type Presenter<Stored, Shown> = (
  stored: Stored,
  wording: Wording,
  member: Member,
  now: Date,
) => Shown | null;

export interface Synced<Shown> {
  collection: string;
  present: Presenter<never, Shown>;
}

export function synced<Stored extends { id: string }>(
  source: Collection<Stored>,
): Synced<Stored>;
export function synced<Stored>(source: Single<Stored>): Synced<Stored>;
export function synced<Stored extends { id: string }, Shown>(
  source: Collection<Stored>,
  present: Presenter<Stored, Shown>,
): Synced<Shown>;
export function synced<Stored, Shown>(
  source: Single<Stored>,
  present: Presenter<Stored, Shown>,
): Synced<Shown>;
export function synced(
  source: { name: string },
  present: Presenter<never, unknown> = (stored) => stored,
): Synced<unknown> {
  return { collection: source.name, present };
}

/** The server's side of one subject of the contract. Transactions sync by month, apart from the lists. */
export interface Feature<Api extends Subject> {
  handlers: { [Key in keyof Api['routes'] & RouteKey]: Handler<Key> };
  lists: {
    [Name in Exclude<keyof Api['lists'] & ListName, 'transactions'>]: Synced<
      InMinorUnits<Lists[Name]>
    >;
  };
  views: {
    [Name in keyof Api['views'] & ViewName]: Synced<InMinorUnits<Views[Name]>>;
  };
  /** Adds web pages, which are outside the contract. */
  pages?: (app: FastifyInstance, services: Services) => void | Promise<void>;
}

export interface AnyFeature {
  handlers: Record<string, (call: never) => unknown>;
  lists: Record<string, Synced<unknown>>;
  views: Record<string, Synced<unknown>>;
  pages?: Feature<Subject>['pages'];
}
