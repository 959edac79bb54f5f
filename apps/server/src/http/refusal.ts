import type { ErrorCode, ErrorReply } from '@meanwhile/contracts';

/** Thrown anywhere under a route, it becomes the reply, with the status that its code has. */
export class Refusal extends Error {
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, message: string, details?: Omit<ErrorReply, 'code' | 'message'>) {
    super(message);
    this.reply = { code, message, ...details };
  }
}
