import type { Synced } from '@finance-habit/server/testing';
import { quiet, type Device } from './device';
import { addHistory, MOVES, readBanners, signOut } from './moves';
import { openWorld, type World } from './world';

const MOVES_A_RUN = 150;
const [FIRST, LAST = FIRST] = (process.env.SYNC_SEEDS ?? '1-4')
  .split('-')
  .map(Number);
const SEEDS = Array.from({ length: LAST - FIRST + 1 }, (_, n) => FIRST + n);
const DECK = Object.entries(MOVES).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);

jest.useFakeTimers();

/** Lists by id, so that neither order nor a missing empty list matters. */
function comparable({ cursor, ...records }: Record<string, unknown>) {
  const held = Object.entries(records).flatMap(([name, value]) =>
    Array.isArray(value)
      ? value.map((record) => [`${name} ${record.id}`, record])
      : [[name, value]],
  );
  return Object.fromEntries(held.filter(([, value]) => value));
}

function expectEqualToServer(device: Device, server: Synced) {
  const { lists, views } = device.state.records;
  expect(comparable({ ...lists, ...views })).toEqual(comparable(server));
  expect(device.list('transactions')).toHaveLength(server.transactions.length);
}

function watch({ auditor, memberId }: World, device: Device) {
  const { session, records, outbox, isOutboxAtRisk, isStarted } = device.state;
  expect(isStarted).toBe(true);
  if (isOutboxAtRisk) auditor.warned(device);
  if (session?.memberId === memberId) return;
  expect(records.views.user?.id).not.toBe(memberId);
  expect(device.list('transactions')).toEqual([]);
  const owners = outbox.map(({ id }) => auditor.edits.get(id).memberId);
  expect(owners).not.toContain(memberId);
}

async function play(world: World) {
  const { dice, devices, member } = world;
  await addHistory(world);
  for (const device of devices) {
    await device.launch();
    await device.signIn(member);
  }
  await world.drain();
  for (let made = 0; made < MOVES_A_RUN; made++) {
    const [, move] = MOVES[dice.pick(DECK)];
    await move(world, dice.pick(devices));
    await quiet();
    devices.forEach((device) => watch(world, device));
  }
}

async function returnToMember(world: World, device: Device) {
  if (device.state.session?.memberId === world.memberId) return;
  if (device.state.session) await signOut(world, device);
  await device.signIn(world.member);
}

/** The faults end, and the member comes back to both phones. The apps' own timers must do the rest. */
async function calmDown(world: World) {
  for (const { disk } of world.devices) disk.capacity = Infinity;
  for (let minute = 0; minute < 4; minute++) {
    await jest.advanceTimersByTimeAsync(60_000);
    await world.drain();
    // A refresh that arrived twice has ended its sign-in, which a phone learns only at its next call.
    for (const device of world.devices) await returnToMember(world, device);
    await world.drain();
  }
}

test.each(SEEDS)(
  'two phones end equal to the server, and lose no edit unsaid (seed %i)',
  async (seed) => {
    const world = await openWorld(seed);
    try {
      await play(world);
      await calmDown(world);

      const server = await world.member.sync();
      for (const device of world.devices) {
        expect(device.state.outbox).toEqual([]);
        expectEqualToServer(device, server);
        // No call is answered from here on, so this is what the disk holds.
        await device.launch();
        expectEqualToServer(device, server);
        readBanners(world, device);
      }
      world.auditor.check(server);
    } finally {
      await world.close();
    }
  },
);
