import {
  syncedLists,
  syncedViews,
  type BodyOf,
  type InputOf,
  type ListName,
  type Lists,
  type OutputOf,
  type Problem,
  type RouteKey,
  type Tokens,
  type Views,
} from '@finance-habit/contract';
import { newId } from '../db/ids';

export type SignUpDetails = Partial<BodyOf<'POST /auth/signin'>>;

/** Everything that a device holds after a sync from nothing. */
export type Synced = { [Name in ListName]: Lists[Name][] } & {
  [Name in keyof Views]: Views[Name] | null;
} & { cursor: string };

interface LooseInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(`${status} ${problem.code}: ${problem.message}`);
  }
}

export function send(
  url: string,
  key: RouteKey,
  { params = {}, query = {}, body, headers }: LooseInput = {},
): Promise<Response> {
  const [method, path = ''] = key.split(' ');
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const given = Object.entries(query).filter(
    ([, value]) => value !== undefined,
  );
  return fetch(`${url}${filled}?${new URLSearchParams(given)}`, {
    method,
    body: body === undefined ? undefined : JSON.stringify(body),
    headers: {
      ...(body === undefined ? {} : { 'content-type': 'application/json' }),
      ...headers,
    },
  });
}

async function resultOf<Output>(response: Response): Promise<Output> {
  const isJson = response.headers.get('content-type')?.includes('json');
  const result: unknown = await (isJson ? response.json() : response.text());
  if (!response.ok) throw new Refused(response.status, result as Problem);
  return result as Output;
}

/** A member calling the real API over HTTP. They sign in again by themselves when the clock outruns their token. */
export class TestMember {
  tokens: Tokens = { accessToken: '', refreshToken: '' };
  recoveryCode = '';

  constructor(
    public url: string,
    readonly email: string = `${newId().toLowerCase()}@example.com`,
    readonly password: string = 'copper kettle at noon',
  ) {}

  static async signUp(
    url: string,
    details: SignUpDetails = {},
  ): Promise<TestMember> {
    const member = new TestMember(url, details.email, details.password);
    await member.signIn({ displayName: 'Member', ...details, create: true });
    return member;
  }

  async signIn(details: SignUpDetails = {}): Promise<void> {
    const { email, password } = this;
    const body = { timezone: 'UTC', ...details, email, password };
    const { recoveryCode, ...tokens } = await resultOf<
      OutputOf<'POST /auth/signin'>
    >(await send(this.url, 'POST /auth/signin', { body }));
    this.tokens = tokens;
    this.recoveryCode = recoveryCode ?? this.recoveryCode;
  }

  /** The raw response, whatever its status. */
  async request(key: RouteKey, input: LooseInput = {}): Promise<Response> {
    const attempt = (): Promise<Response> => {
      const authorization = `Bearer ${this.tokens.accessToken}`;
      const headers = { authorization, ...input.headers };
      return send(this.url, key, { ...input, headers });
    };
    const response = await attempt();
    if (response.status !== 401) return response;
    await this.signIn();
    return attempt();
  }

  /** The reply, or a thrown `Refused`. */
  async call<Key extends RouteKey>(
    key: Key,
    input?: InputOf<Key> & Pick<LooseInput, 'headers'>,
  ): Promise<OutputOf<Key>> {
    return resultOf(await this.request(key, input as LooseInput));
  }

  /** Every page of a sync from nothing. Transactions are newest first. */
  async sync(): Promise<Synced> {
    let page = await this.call('GET /sync');
    const names = Object.keys({ ...syncedLists, ...syncedViews });
    const all = Object.fromEntries(
      names.map((name) => [name, page[name as ListName] ?? null]),
    ) as object as Synced;
    while (page.hasMore) {
      page = await this.call('GET /sync', { query: { cursor: page.cursor } });
      all.transactions = all.transactions.concat(page.transactions);
    }
    return { ...all, cursor: page.cursor };
  }
}
