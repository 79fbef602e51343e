import { errorReply, type ErrorReply } from '@fruit-auction/contract';

/** The one refusal of a proxy's that sending again cannot cure. */
const TOO_LARGE = 413;

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: string;
  /** 0 when no reply came, so the request may or may not have been carried out. */
  readonly status: number;
  /** The whole reply, with fields such as `field` and `minimumPaise`. */
  readonly details: ErrorReply;

  constructor(status: number, details: ErrorReply) {
    super(details.message);
    this.status = status;
    this.code = details.code;
    this.details = details;
  }

  /** The server considered the request and said no: sending it again will not help. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}

export function unreachableError(): ApiError {
  return new ApiError(0, { code: 'unreachable', message: 'the server did not answer' });
}

export function errorFromReply(status: number, body: unknown): ApiError {
  const reply = errorReply.safeParse(body);
  if (reply.success) return new ApiError(status, reply.data);
  // A proxy, a firewall or a Wi-Fi portal answered, and its 403 or 404 says nothing of our data.
  if (status !== TOO_LARGE) return unreachableError();
  return new ApiError(status, { code: 'unexpected', message: `HTTP ${status}` });
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}
