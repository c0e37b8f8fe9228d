import { addDays } from '@finance-habit/core/calendar';
import { quiet, type Device } from './device';
import { TAPS } from './taps';
import type { Packet } from './wire';
import type { World } from './world';

type Move = (world: World, device: Device) => unknown;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** More than one page of a sync. */
const LONG_STATEMENT_ROWS = 3_400;

function onPacket(act: (world: World, packet: Packet) => unknown): Move {
  return (world) => {
    const packet = world.dice.pick(world.wire.packets);
    return packet && act(world, packet);
  };
}

function jump({ server }: World, milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
  server.setNow(new Date().toISOString());
}

export async function addHistory(world: World) {
  const { tools, member, dice } = world;
  if (world.usesSandbox) {
    await tools.linkSandbox(member, 'steady', { seed: 1 + dice.below(99) });
    return;
  }
  const statement = tools.sampleStatement({
    rows: dice.oneIn(12) ? LONG_STATEMENT_ROWS : 120,
    seed: 1 + dice.below(3),
    lastDay: addDays(new Date().toISOString().slice(0, 10), -1),
  });
  await tools.uploadStatement(member, statement);
}

async function changeHistory(world: World) {
  const { member, dice, auditor } = world;
  const { uploads } = await member.call('GET /uploads');
  if (uploads.length > 0 && dice.oneIn(2)) {
    const params = { id: dice.pick(uploads).id };
    await member.call('DELETE /uploads/:id', { params });
  } else await addHistory(world);
  auditor.forgetRowsMissingFrom(await member.sync());
}

/** A hold that posts must keep its id, or an edit queued for it would be refused. */
async function passDays(world: World) {
  const { transactions: before } = await world.member.sync();
  jump(world, (1 + world.dice.below(5)) * DAY_MS);
  const { transactions: after } = await world.member.sync();
  const known = new Set(before.map(({ id }) => id));
  const kept = new Set(after.map(({ id }) => id));
  const renamed = before
    .filter(({ id }) => !kept.has(id))
    .filter(({ date, merchantKey }) =>
      after.some(
        (row) =>
          !known.has(row.id) &&
          row.date === date &&
          row.merchantKey === merchantKey,
      ),
    );
  expect({ renamed }).toEqual({ renamed: [] });
}

async function tap({ dice, auditor }: World, device: Device) {
  const before = new Set(device.state.outbox.map(({ id }) => id));
  const intent = device.state.session && dice.pick(TAPS)(device, dice);
  await quiet();
  // An edit counts from the moment that the member sees it.
  const shown = device.state.outbox.find(({ id }) => !before.has(id));
  if (shown) auditor.made(device, shown.id, intent);
  return { intent, shown };
}

export function readBanners({ auditor }: World, device: Device) {
  auditor.readRefusals(device);
  device.app.store.dismissRefusals();
}

/** Settings warns of unsent edits first. */
export async function signOut({ auditor }: World, device: Device) {
  auditor.warned(device);
  void device.app.store.signOut();
  await quiet();
}

async function changeHands(world: World, device: Device) {
  const { dice, member, memberId, guest } = world;
  const wasMembers = device.state.session?.memberId === memberId;
  if (device.state.session) await signOut(world, device);
  await device.signIn(wasMembers || dice.oneIn(4) ? guest : member);
}

/** Each move, after how often it is made. */
export const MOVES: Record<string, [weight: number, move: Move]> = {
  tap: [
    44,
    async (world, device) => {
      const { intent, shown } = await tap(world, device);
      expect(!!shown).toBe(!!intent);
    },
  ],
  crashWhileTapping: [
    4,
    async (world, device) => {
      device.disk.writesBeforeCrash = 0;
      await tap(world, device);
      await device.launch();
    },
  ],
  answer: [70, onPacket(({ wire }, packet) => wire.complete(packet))],
  delayReply: [
    12,
    onPacket(({ wire }, packet) => !packet.reply && wire.serve(packet)),
  ],
  drop: [8, onPacket(({ wire }, packet) => wire.drop(packet))],
  dropReply: [
    8,
    onPacket(async ({ wire }, packet) => {
      await wire.serve(packet);
      wire.drop(packet);
    }),
  ],
  timeOut: [5, onPacket(({ wire }, packet) => wire.timeOut(packet))],
  repeat: [5, onPacket(({ wire }, packet) => wire.repeat(packet))],
  captivePortal: [3, onPacket(({ wire }, packet) => wire.intercept(packet))],
  restart: [5, (_, device) => device.launch()],
  crashWhileSaving: [
    5,
    onPacket(async ({ wire, dice }, packet) => {
      packet.device.disk.writesBeforeCrash = dice.below(4);
      await wire.complete(packet);
      await quiet();
      await packet.device.launch();
    }),
  ],
  resizeDisk: [
    4,
    ({ dice }, { disk }) => {
      disk.capacity = dice.pick([
        0,
        20_000,
        80_000,
        disk.used,
        Infinity,
        Infinity,
      ]);
    },
  ],
  wait: [8, () => jest.advanceTimersByTimeAsync(MINUTE_MS)],
  expireTokens: [4, (world) => jump(world, 16 * MINUTE_MS)],
  passDays: [4, passDays],
  changeHistory: [3, changeHistory],
  startTrial: [1, ({ member }) => member.request('POST /billing/trial')],
  changeLanguage: [
    1,
    ({ member, dice }) =>
      member.call('PATCH /me', { body: { language: dice.pick(['en', 'es']) } }),
  ],
  readBanners: [2, readBanners],
  lend: [2, changeHands],
  comeBack: [
    14,
    (world, device) =>
      device.state.session?.memberId !== world.memberId &&
      changeHands(world, device),
  ],
};
