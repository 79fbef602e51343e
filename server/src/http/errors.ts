import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A request that the server declines, with the reply that says why. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }

  get body() {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export const invalidInput = (field: string, problem: string) =>
  new Refusal(400, 'invalid_input', `${field} ${problem}`, { field });

export const unauthorised = () => new Refusal(401, 'unauthorised', 'sign in to continue');

export const forbidden = (message = 'your account cannot do this') =>
  new Refusal(403, 'forbidden', message);

export const notFound = (thing: string) => new Refusal(404, 'not_found', `no such ${thing}`);

export const conflict = (code: string, message: string, details?: object) =>
  new Refusal(409, code, message, details);

export function found<Row>(row: Row | undefined | null, thing: string): Row {
  if (row === undefined || row === null) throw notFound(thing);
  return row;
}

const codeByStatus: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return invalidInput(field ?? 'body', issue.message ?? 'is not valid');
  }
  const status = error.statusCode ?? 500;
  if (status < 500)
    return new Refusal(status, codeByStatus[status] ?? 'bad_request', error.message);
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = asRefusal(error);
  if (refusal) return reply.code(refusal.status).type('application/json').send(refusal.body);
  request.log.error({ err: error }, 'request failed');
  return reply
    .code(500)
    .type('application/json')
    .send({ code: 'server_error', message: 'something went wrong; try again' });
}
