import type { ErrorCode, ErrorReply } from '@meanwhile/contracts';

/** The server's reason for refusing, or `offline` when no reply of the server's came. */
export type ApiErrorCode = ErrorCode | 'offline';

type Details = { reply?: ErrorReply; cause?: unknown };

/** The one error that a call to the server fails with. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The whole refusal, with what its code brings: `retryAt`, `email`, `current`. */
  readonly reply?: ErrorReply;

  constructor(code: ApiErrorCode, { reply, cause }: Details = {}) {
    super(reply?.message ?? code, { cause });
    this.code = code;
    this.reply = reply;
  }
}

/** Nothing for an error that didn't come from a call to the server. */
export function errorCodeOf(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}
