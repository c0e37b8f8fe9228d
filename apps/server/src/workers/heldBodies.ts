import type { FastifyRequest } from 'fastify';
import { MAX_BYTES } from '../banks/statements';
import { uploadTooLarge } from '../http/form';
import { JSON_BODY_LIMIT_BYTES } from '../http/jsonBody';
import { bodyTooLarge, serverBusy, type Refusal } from '../http/refusal';

/** With room for the form around the files. */
const UPLOAD_BYTES = MAX_BYTES + 256 * 1024;
const BYTES_PER_MEMBER = 2 * UPLOAD_BYTES;
const BYTES_IN_ALL = 5 * UPLOAD_BYTES;
/** A usual statement or edit is taken even while large uploads fill the server. */
const SMALL_BYTES = 1024 * 1024;

export function isUpload({ headers }: FastifyRequest): boolean {
  return /^multipart\//i.test(headers['content-type'] ?? '');
}

/** A body is read whole before its turn, so that a slow sender holds no worker. This bounds the memory that takes. */
export class HeldBodies {
  private total = 0;
  private readonly byMember = new Map<string, number>();

  async hold<Result>(
    request: FastifyRequest,
    memberId: string,
    work: (body: Buffer) => Promise<Result>,
  ): Promise<Result> {
    const most = isUpload(request) ? UPLOAD_BYTES : JSON_BODY_LIMIT_BYTES;
    const tooLarge = (): Refusal =>
      isUpload(request) ? uploadTooLarge(request) : bodyTooLarge();
    const chunks: Buffer[] = [];
    let size = 0;
    try {
      if (Number(request.headers['content-length']) > most) throw tooLarge();
      const arriving = request.raw.iterator({ destroyOnReturn: false });
      for await (const chunk of arriving as AsyncIterable<Buffer>) {
        chunks.push(chunk);
        size += chunk.length;
        const own = this.count(memberId, chunk.length);
        if (size > most) throw tooLarge();
        const isFull = size > SMALL_BYTES && this.total > BYTES_IN_ALL;
        if (isFull || own > BYTES_PER_MEMBER) throw serverBusy();
      }
      return await work(Buffer.concat(chunks.splice(0)));
    } finally {
      this.count(memberId, -size);
      // A sender reads its refusal only once it has been allowed to finish.
      request.raw.resume();
    }
  }

  private count(memberId: string, bytes: number): number {
    const own = (this.byMember.get(memberId) ?? 0) + bytes;
    this.total += bytes;
    if (own > 0) this.byMember.set(memberId, own);
    else this.byMember.delete(memberId);
    return own;
  }
}
