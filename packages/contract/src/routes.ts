import type { z } from 'zod';
import { subjectRoutes } from './subjects';
import { syncApi } from './sync';

/** Every call, keyed "METHOD /path", so that the app needs only this table's types. */
export const routes: typeof subjectRoutes & typeof syncApi.routes = {
  ...subjectRoutes,
  ...syncApi.routes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Key extends RouteKey> = Record<ParamNames<Key>, string>;
export type OutputOf<Key extends RouteKey> = z.infer<Routes[Key]['output']>;

export type BodyOf<Key extends RouteKey> = Routes[Key] extends {
  body: infer Body;
}
  ? z.infer<Body>
  : undefined;

export type QueryOf<Key extends RouteKey> = Routes[Key] extends {
  query: infer Query;
}
  ? z.infer<Query>
  : undefined;

/** What a caller passes: only the parts that the route has. */
export type InputOf<Key extends RouteKey> = ([ParamNames<Key>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<Key> }) &
  (BodyOf<Key> extends undefined
    ? { body?: undefined }
    : { body: BodyOf<Key> }) & { query?: QueryOf<Key> };
