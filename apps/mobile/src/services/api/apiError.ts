import type { Problem } from '@finance-habit/contract';

const PASSING_STATUSES = [401, 408, 429];

export class ApiError extends Error {
  /** Null when no answer came. */
  readonly status: number | null;
  /** The server's refusal, worded for the member. */
  readonly problem: Problem | null;

  constructor(status: number | null, body?: unknown) {
    super(status ? `The server answered ${status}` : 'No answer came');
    this.status = status;
    this.problem = isProblem(body) ? body : null;
  }

  /** The same call may succeed later. A refusal that our server didn't word came from a proxy or a captive portal. */
  get isPassing(): boolean {
    return (
      this.status === null ||
      this.problem === null ||
      this.status >= 500 ||
      PASSING_STATUSES.includes(this.status)
    );
  }
}

function isProblem(body: unknown): body is Problem {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}

/** The refusal's code, such as "email_taken". */
export function codeOf(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem?.code : undefined;
}
