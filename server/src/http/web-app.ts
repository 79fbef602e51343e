import fastifyStatic from '@fastify/static';
import { API_BASE } from '@fruit-auction/contract';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

/** Serves the app's web build, where any address that names no file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined) {
  if (webDir) await app.register(fastifyStatic, { root: webDir });
  app.setNotFoundHandler((request, reply) => {
    const wantsScreen =
      request.method === 'GET' &&
      !request.url.startsWith(API_BASE) &&
      request.headers.accept?.includes('text/html');
    if (!webDir || !wantsScreen) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
