import * as z from 'zod';

/** `ticket` routes accept a session token or the device's sign-out ticket. */
export type RouteAuth = 'none' | 'session' | 'ticket';

/** A JSON route. Every one is a POST, so no request data appears in a URL or an access log. */
export interface Route<
  Auth extends RouteAuth = RouteAuth,
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  path: `/api/${string}`;
  auth: Auth;
  request: Request;
  response: Response;
  /** Whether a member who has left or was removed may call the route. */
  allowsFormerMembers?: boolean;
  /** Overrides the body limit that `auth` implies. */
  maxRequestBytes?: number;
}

export function defineRoute<Auth extends RouteAuth, Request extends z.ZodType, Response extends z.ZodType>(
  route: Route<Auth, Request, Response>,
): Route<Auth, Request, Response> {
  return route;
}

export type RequestOf<R extends Route> = z.infer<R['request']>;
export type ResponseOf<R extends Route> = z.infer<R['response']>;

export const emptySchema = z.object({});
