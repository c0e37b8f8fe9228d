import type { FastifyInstance, FastifyRequest } from 'fastify';
import { setTimeout as pause } from 'node:timers/promises';
import { premiumRequired, refusal, signedOut } from '../http/refusal';

export interface Fault {
  /** A key of the contract, such as "GET /sync". Without one, every request is hit. */
  route?: string;
  /** How many requests it hits. One by default; Infinity lasts until `clear`. */
  times?: number;
  delayMs?: number;
  status?: 401 | 403 | 503;
  /** `request` drops the connection before the server acts, and `reply` after it has. */
  drop?: 'request' | 'reply';
}

const REFUSALS = {
  401: signedOut,
  403: premiumRequired,
  503: () => refusal(503, 'busy', ({ refusals }) => refusals.busy),
};

/** The one wrapper that sets the stand-in apart from the real server. */
export class Faults {
  /** The route key of every request received, in order. */
  readonly requests: string[] = [];
  private waiting: (Fault & { times: number })[] = [];
  private readonly losesReply = new WeakSet<FastifyRequest>();

  inject(fault: Fault): void {
    this.waiting.push({ times: 1, ...fault });
  }

  clear(): void {
    this.waiting = [];
  }

  wrap(app: FastifyInstance): void {
    app.addHook('preHandler', async (request, reply) => {
      const key = `${request.method} ${request.routeOptions.url}`;
      this.requests.push(key);
      const fault = this.waiting.find(
        ({ route = key, times }) => route === key && times > 0,
      );
      if (!fault) return;
      fault.times--;
      if (fault.delayMs) await pause(fault.delayMs);
      if (fault.status) throw REFUSALS[fault.status]();
      if (fault.drop === 'reply') this.losesReply.add(request);
      if (fault.drop === 'request') {
        reply.hijack();
        request.socket.destroy();
      }
    });
    app.addHook('onSend', async (request) => {
      if (this.losesReply.has(request)) request.socket.destroy();
    });
  }
}
