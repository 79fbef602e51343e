import type { FastifyInstance } from 'fastify';

/** Clients send a JSON content type with no body, and `?fruit=` for no filter. Both mean absent. */
export function treatBlankAsAbsent(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );
  app.addHook('preValidation', async (request) => {
    const given = Object.entries(request.query ?? {}).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(given);
  });
}
