import type { InputOf, OutputOf, RouteKey } from '@finance-habit/contract';
import { http } from './http';
import { tokenSource } from './tokens';

/** The input may be left out when the route needs none. */
export type InputArgument<Key extends RouteKey> =
  object extends InputOf<Key> ? [input?: InputOf<Key>] : [input: InputOf<Key>];

/** A call in the form that the outbox stores. */
export interface ApiRequest {
  route: string;
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
}

/** Throws an `ApiError` unless the call succeeds. */
export function call<Key extends RouteKey>(
  route: Key,
  ...[input]: InputArgument<Key>
): Promise<OutputOf<Key>> {
  return send({ route, ...input }) as Promise<OutputOf<Key>>;
}

export async function send(request: ApiRequest): Promise<unknown> {
  const [method, path = ''] = request.route.split(' ');
  const { data } = await http.request({
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(request.params?.[name] ?? ''),
    ),
    params: request.query,
    data: request.body,
    tokenSource: path.startsWith('/auth/') ? undefined : tokenSource(),
    headers: {
      'Idempotency-Key': request.idempotencyKey,
      // Axios would call an empty body a form, which the server refuses.
      'Content-Type': request.body !== undefined && 'application/json',
    },
  });
  return data;
}
