import { errorReplySchema } from '@meanwhile/contracts';
import axios, { type AxiosResponse, type Method } from 'axios';
import type { z } from 'zod';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;

export type Credentials = {
  token: string;
  /** Aborted when the sign-in ends, so that no late reply reaches whoever comes next. */
  signal: AbortSignal;
  onExpired: () => void;
};

type Request = {
  method: Method;
  url: string;
  data?: object;
  params?: object;
  headers?: Record<string, string | undefined>;
};

/** The line to the server. It speaks for one user at a time, or for a guest. */
export type Connection = {
  authorize: (credentials: Credentials | undefined) => void;
  send: (request: Request) => Promise<AxiosResponse<unknown>>;
};

export function createConnection(baseURL: string): Connection {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: () => true });
  let current: Credentials | undefined;

  async function send(request: Request): Promise<AxiosResponse<unknown>> {
    const credentials = current;
    const Authorization = credentials && `Bearer ${credentials.token}`;
    const response = await http
      .request<unknown>({
        signal: credentials?.signal,
        ...request,
        headers: { Authorization, ...request.headers },
      })
      .catch((cause: unknown) => {
        throw new ApiError('offline', { cause });
      });
    if (response.status < 400) return response;

    const refusal = readRefusal(response);
    if (refusal.code === 'signInNeeded') credentials?.onExpired();
    throw refusal;
  }

  return {
    authorize(credentials) {
      current = credentials;
    },
    send,
  };
}

// A reply of another shape is a proxy's or a Wi-Fi portal's, and says nothing about the user's data.
function readRefusal({ data }: AxiosResponse<unknown>): ApiError {
  const reply = errorReplySchema.safeParse(data).data;
  return new ApiError(reply?.code ?? 'unavailable', { reply });
}

export function readReply<Reply>(
  shape: z.ZodType<Reply>,
  { status, data }: AxiosResponse<unknown>
): Reply {
  const parsed = shape.safeParse(status === 204 ? undefined : data);
  if (!parsed.success) throw new ApiError('unavailable', { cause: parsed.error });
  return parsed.data;
}
