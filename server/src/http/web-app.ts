import fastifyStatic from '@fastify/static';
import { API_BASE } from '@fruit-auction/contract';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

/** Expo puts a hash of the contents in the name of every script, stylesheet and asset. */
const HASHED_FILE = /[.-][0-9a-f]{32}[^/\\]*$/;

/** Serves the app's web build, where any address that names no file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined) {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const lifetime = HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', `public, ${lifetime}`);
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsScreen =
      request.method === 'GET' &&
      !request.url.startsWith(API_BASE) &&
      request.headers.accept?.includes('text/html');
    if (!webDir || !wantsScreen) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
