import type { z } from 'zod';
import type { Role } from './enums';

export const API_BASE = '/api/v1';

/** One HTTP route. The server's validation, its OpenAPI page and the app's client all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `API_BASE`, with `:name` parameters. */
  path: string;
  summary: string;
  access: 'public' | readonly Role[];
  /** Takes an `Idempotency-Key` header and answers 201. */
  idempotent?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent where the reply is a file. */
  reply?: z.ZodType;
}

export function defineRoutes<const Routes extends Record<string, Route>>(routes: Routes): Routes {
  return routes;
}

type Part = 'params' | 'query' | 'body' | 'reply';

/** A part of a route as its sender writes it. */
export type Sent<R extends Route, P extends Part> = R[P] extends z.ZodType
  ? z.input<R[P]>
  : undefined;

/** A part of a route once validated. */
export type Received<R extends Route, P extends Part> = R[P] extends z.ZodType
  ? z.output<R[P]>
  : undefined;

/** What a caller passes: just the parts that the route declares. */
export type CallInput<R extends Route> = (R extends { params: z.ZodType }
  ? { params: Sent<R, 'params'> }
  : { params?: undefined }) &
  (R extends { body: z.ZodType } ? { body: Sent<R, 'body'> } : { body?: undefined }) & {
    query?: Sent<R, 'query'>;
    idempotencyKey?: string;
  };

export function routePath(route: Route, params: unknown): string {
  return route.path.replace(/:(\w+)/g, (_slot, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}
