import type { BodyOf, LockedBadgeRecord } from '@finance-habit/contract';
import { addDays, type Day } from '@finance-habit/core/calendar';
import type { SourceAccount } from '@finance-habit/core/intake';
import { byDate, type AccountType } from '@finance-habit/core/ledger';
import { dollars } from '@finance-habit/core/testing';
import { afterAll, beforeAll } from 'vitest';
import { checkUp, NOT_DUE } from '../../../db/collections/checkUp';
import { links } from '../../../db/collections/links';
import type { Draft } from '../../../db/draft';
import { ingest, openAccount } from '../../../pipeline/ingest';
import { startStandIn, type StandIn, type TestMember } from '../../../testing';
import type { AccountName, Line } from './lines';

const FIRST_DAY = '2025-01-01';
const TYPES: Record<AccountName, AccountType> = {
  checking: 'checking',
  second: 'checking',
  savings: 'savings',
  card: 'credit',
  euros: 'checking',
};

/** What each account held before the first day. One left out states no balance. */
export type Openings = Partial<Record<AccountName, number>>;

/** A member of the stand-in whose bank delivers `lines` through the real intake, one link an account. */
export class Household {
  private delivered = addDays(FIRST_DAY, -1);
  skipsCheckUp = true;
  readonly accounts: Set<AccountName>;

  constructor(
    private readonly server: StandIn,
    readonly member: TestMember,
    private readonly id: string,
    public lines: Line[],
    private readonly openings: Openings,
  ) {
    const named = Object.keys(openings) as AccountName[];
    this.accounts = new Set([...lines.map(({ account }) => account), ...named]);
  }

  /** It is now `day`, and everything up to it has arrived in one delivery. */
  async reach(day: Day, from: Day = addDays(this.delivered, 1)): Promise<this> {
    this.delivered = day;
    this.server.setNow(`${day}T12:00:00Z`);
    await this.write((draft) => {
      for (const name of this.accounts) this.deliver(draft, name, from, day);
      if (this.skipsCheckUp) draft.set(checkUp, NOT_DUE);
    });
    return this;
  }

  write(edit: (draft: Draft) => void) {
    return this.server.services.members.write(this.id, edit);
  }

  /** The day on which each badge was earned, as the member's device is told. */
  async earned(family: string = ''): Promise<Record<string, Day>> {
    const { achievements } = await this.member.sync();
    const own = achievements.filter(({ code }) => code.startsWith(family));
    return Object.fromEntries(own.map((one) => [one.code, one.earnedOn]));
  }

  /** Each milestone of these kinds, oldest first, as its day and title. */
  async milestones(...kinds: string[]): Promise<string[]> {
    const { milestones } = await this.member.sync();
    return milestones
      .filter(({ kind }) => kinds.includes(kind))
      .map(({ date, title }) => `${date} ${title}`)
      .sort();
  }

  finishCheckUp() {
    return this.member.call('PATCH /check-up', { body: { isDue: false } });
  }

  async locked(code: string): Promise<LockedBadgeRecord | undefined> {
    const { badgeProgress } = await this.member.sync();
    return badgeProgress?.locked.find((badge) => badge.code === code);
  }

  /** Edits every row with this description. */
  async edit(description: string, body: BodyOf<'PATCH /transactions/:id'>) {
    for (const row of (await this.member.sync()).transactions) {
      if (row.description !== description) continue;
      const params = { id: row.id };
      await this.member.call('PATCH /transactions/:id', { params, body });
    }
  }

  async change(name: AccountName, body: BodyOf<'PATCH /accounts/:id'>) {
    const { accounts } = await this.member.sync();
    const id = accounts.find(({ itemId }) => itemId === name)?.id ?? '';
    await this.member.call('PATCH /accounts/:id', { params: { id }, body });
  }

  async unlink(name: AccountName) {
    this.accounts.delete(name);
    await this.member.call('DELETE /links/:id', { params: { id: name } });
  }

  private deliver(draft: Draft, name: AccountName, from: Day, to: Day): void {
    const own = this.lines
      .filter(({ account, date }) => account === name && date <= to)
      .sort(byDate);
    const opening = this.openings[name];
    const paidOut = own.reduce(
      (sum, row) => sum + (row.pending ? 0 : row.amount),
      0,
    );
    const source: SourceAccount = {
      key: null,
      name,
      type: TYPES[name],
      currency: name === 'euros' ? 'EUR' : 'USD',
      period: { from, to },
      balance:
        opening === undefined
          ? null
          : { amount: dollars(opening - paidOut), date: to },
      rows: own
        .filter(({ date }) => date >= from)
        .map((row) => ({ ...row, amount: dollars(row.amount) })),
    };
    draft.put(links, {
      id: name,
      institutionName: name,
      source: 'statement',
      status: 'connected',
      lastSyncAt: null,
    });
    const { id: accountId } =
      draft.ledger.accounts.find(({ itemId }) => itemId === name) ??
      openAccount(draft, source, { itemId: name, name, type: TYPES[name] });
    ingest(draft, {
      uploadId: `${name} ${to}`,
      period: { from, to },
      deliveries: [{ accountId, source }],
    });
  }
}

/** Starts one stand-in for a test file, and gives the functions that add a household to it. */
export function households() {
  let server: StandIn;
  beforeAll(async () => {
    server = await startStandIn();
  });
  afterAll(() => server.close());

  async function household(lines: Line[], openings: Openings = {}) {
    server.setNow(`${FIRST_DAY}T00:00:00Z`);
    const member = await server.signUp();
    const { user } = await member.sync();
    return new Household(server, member, user?.id ?? '', lines, openings);
  }

  /** One that links its history on `day`. */
  async function after(day: Day, lines: Line[], openings?: Openings) {
    return (await household(lines, openings)).reach(day);
  }
  return { household, after };
}
