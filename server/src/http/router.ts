import { assertRule, LIMITS, MINUTE_MS, type RequestOf, type ResponseOf, type Route } from '@vault/protocol';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { authenticateCaller, type AuthPolicy, type Caller } from './caller';

export interface AnonymousCaller {
  address: string;
}

type Handler<R extends Route> = (
  body: RequestOf<R>,
  caller: R['auth'] extends 'none' ? AnonymousCaller : Caller,
) => Promise<ResponseOf<R>>;

export interface Router {
  /** For the routes that are not JSON. */
  readonly fastify: FastifyInstance;
  /** Every route added by `addRoute`. */
  readonly routes: readonly Route[];
  /** Adds a JSON route with authentication, rate and size limits, and request validation. */
  addRoute<R extends Route>(route: R, handler: Handler<R>): void;
  /** Route options that authenticate and rate-limit a request before its body is read. */
  requireCaller(policy: AuthPolicy): RouteShorthandOptions;
  getCaller(request: FastifyRequest): Caller;
}

export function parseRequest<Schema extends z.ZodType>(schema: Schema, value: unknown): z.infer<Schema> {
  const result = schema.safeParse(value);
  assertRule(result.success, 'invalid-request', result.error ? z.prettifyError(result.error).slice(0, 500) : '');
  return result.data;
}

export function createRouter(fastify: FastifyInstance, context: ServerContext): Router {
  const routes: Route[] = [];
  const callers = new WeakMap<FastifyRequest, Caller>();
  const { anonymous, authenticated } = context.settings.requestsPerMinute;
  const limitAddress = createRateLimit(anonymous, (request) => request.ip);
  const limitDevice = createRateLimit(authenticated, (request) => getCaller(request).deviceId);

  function createRateLimit(max: number, keyGenerator: (request: FastifyRequest) => string) {
    const countRequest = fastify.createRateLimit({ max, timeWindow: MINUTE_MS, keyGenerator });
    return async (request: FastifyRequest): Promise<void> => {
      const result = await countRequest(request);
      assertRule(result.isAllowed || !result.isExceeded, 'rate-limited', `More than ${max} requests in a minute`);
    };
  }

  function getCaller(request: FastifyRequest): Caller {
    const caller = callers.get(request);
    assertRule(caller, 'unauthenticated', 'The request was not authenticated');
    return caller;
  }

  function requireCaller(policy: AuthPolicy): RouteShorthandOptions {
    return {
      async onRequest(request) {
        const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
        callers.set(request, await authenticateCaller(context, token, policy));
        await limitDevice(request);
      },
    };
  }

  function addRoute<R extends Route>(route: R, handler: Handler<R>): void {
    const { auth, allowsFormerMembers, maxRequestBytes } = route;
    const options =
      auth === 'none'
        ? { onRequest: limitAddress, bodyLimit: maxRequestBytes ?? LIMITS.anonymousRequestBytes }
        : { ...requireCaller({ auth, allowsFormerMembers }), bodyLimit: maxRequestBytes ?? LIMITS.requestBytes };
    routes.push(route);
    fastify.post(route.path, options, async (request) => {
      const caller = auth === 'none' ? { address: request.ip } : getCaller(request);
      return handler(parseRequest(route.request, request.body) as RequestOf<R>, caller as Parameters<Handler<R>>[1]);
    });
  }

  return { fastify, routes, addRoute, requireCaller, getCaller };
}
