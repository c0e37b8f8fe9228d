import type * as Testing from '@finance-habit/server/testing';
import { network } from '../harness/network';
import { Auditor } from './auditor';
import { Device, quiet } from './device';
import { seededDice } from './dice';
import { Wire } from './wire';

declare const outside: { loadServer: () => Promise<typeof Testing> };

const START = Date.parse('2026-06-26T12:00:00Z');
const MOST_CALLS_TO_SETTLE = 500;

export type World = Awaited<ReturnType<typeof openWorld>>;

/** A member with two phones, a guest who may borrow one, and a server. Needs fake timers. */
export async function openWorld(seed: number) {
  jest.setSystemTime(START);
  const tools = await outside.loadServer();
  const server = await tools.startStandIn({ now: new Date().toISOString() });
  network.url = server.url;
  const [member, guest] = [await server.signUp(), await server.signUp()];
  const memberId = (await member.sync()).user.id;
  const auditor = new Auditor(memberId);
  const wire = new Wire((request, reply) => auditor.served(request, reply));
  const devices = [new Device('first', wire), new Device('second', wire)];

  /** A perfect network, until nothing is left to send. */
  async function drain() {
    for (let calls = 0; wire.packets.length > 0; calls++) {
      expect(calls).toBeLessThan(MOST_CALLS_TO_SETTLE);
      await wire.complete(wire.packets[0]);
      await quiet();
    }
  }

  return {
    dice: seededDice(seed),
    // Sample and uploaded data never mix, so a seed has one or the other.
    usesSandbox: seed % 2 === 0,
    tools,
    server,
    member,
    memberId,
    guest,
    auditor,
    wire,
    devices,
    drain,
    async close() {
      devices.forEach((device) => device.kill());
      jest.clearAllTimers();
      await server.close();
    },
  };
}
