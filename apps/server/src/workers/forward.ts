import type { FastifyInstance, InjectOptions } from 'fastify';
import { HeldBodies, isUpload } from './heldBodies';
import type { Workers } from './pool';

/** Hands each member's request, as bytes, to a worker, which runs the same route on it. */
export function forwardToWorkers(app: FastifyInstance, workers: Workers): void {
  const bodies = new HeldBodies();
  app.addHook('preParsing', async (request, reply) => {
    const { memberOf } = request.routeOptions.config;
    if (!memberOf) return undefined;
    const gone = new AbortController();
    reply.raw.once('close', () => gone.abort());
    const memberId = await memberOf(request);
    const { 'transfer-encoding': _nowWhole, ...headers } = request.headers;
    try {
      const answer = await bodies.hold(request, memberId, (payload) =>
        workers.run(
          'answer',
          {
            method: request.method as InjectOptions['method'],
            url: request.url,
            headers,
            payload: payload.length > 0 ? payload : undefined,
            remoteAddress: request.socket.remoteAddress,
          },
          {
            memberId,
            isHeavy: isUpload(request),
            size: payload.length,
            signal: gone.signal,
          },
        ),
      );
      return reply
        .status(answer.status)
        .headers(answer.headers)
        .send(answer.body);
    } catch (error) {
      // A caller who left is no fault to log.
      if (!request.socket.destroyed) throw error;
      reply.hijack();
      return undefined;
    }
  });
}
