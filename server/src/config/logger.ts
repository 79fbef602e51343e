import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

/** Errors carry queries' values and whole requests as fields, so only these few are kept. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause), sql: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause && describeError(cause) };
}

/** The route's pattern stands in for the address, which can hold a token or a phone number. */
const describeRequest = ({ method, routeOptions, ip }: FastifyRequest) => ({
  method,
  route: routeOptions.url,
  ip,
});

/** JSON lines on standard output. */
export function createLogger(level: string, destination?: DestinationStream) {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError, req: describeRequest },
    },
    destination,
  );
}
