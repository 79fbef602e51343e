import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Job } from './jobs';

/** One folder's share of the server. Its routes get a Fastify scope of their own. */
export interface Subject {
  routes(app: FastifyInstance, ctx: Context): void | Promise<void>;
  jobs?: Job[];
}
