import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { adapter } from '../harness/network';
import type { Device } from './device';

export interface Packet {
  device: Device;
  request: InternalAxiosRequestConfig;
  /** Set once the server has acted. */
  reply?: Promise<AxiosResponse>;
  /** Does nothing when the phone has stopped waiting. */
  settle: (reply: Promise<AxiosResponse>) => void;
}

/** The network. No request or reply moves until the simulation moves it, so a seed decides their order. */
export class Wire {
  packets: Packet[] = [];

  constructor(
    private readonly onServed: (
      request: InternalAxiosRequestConfig,
      response: AxiosResponse,
    ) => void,
  ) {}

  adapterFor(device: Device): AxiosAdapter {
    return (request) =>
      new Promise((settle) => this.packets.push({ device, request, settle }));
  }

  /** Hands the request to the server, and holds the reply. */
  async serve(packet: Packet) {
    packet.reply = adapter(packet.request);
    const response = await packet.reply.catch((error) => error.response);
    this.onServed(packet.request, response);
  }

  async complete(packet: Packet) {
    if (!packet.reply) await this.serve(packet);
    this.end(packet, packet.reply);
  }

  /** Loses the request, or the reply if the server has acted. */
  drop(packet: Packet) {
    this.end(packet, Promise.reject(new AxiosError('Network Error')));
  }

  /** The phone gives up, but the request may still arrive at any later time. */
  timeOut(packet: Packet) {
    this.drop(packet);
    this.repeat(packet);
  }

  repeat({ device, request }: Packet) {
    const settle = (reply) => void reply.catch(() => undefined);
    this.packets.push({ device, request, settle });
  }

  /** A café's sign-in page answers in the server's place. */
  intercept(packet: Packet) {
    const page = {
      status: 200,
      statusText: 'OK',
      headers: { 'content-type': 'text/html' },
      data: '<html>Accept our terms to go online</html>',
      config: packet.request,
    };
    this.end(packet, Promise.resolve(page));
  }

  private end(packet: Packet, reply: Promise<AxiosResponse>) {
    this.packets = this.packets.filter((other) => other !== packet);
    packet.settle(reply);
  }
}
