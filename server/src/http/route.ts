import { MAX_REQUEST_BYTES, type Permission } from '@trivet/domain';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';
import { authenticateRequest, requirePermission } from '../auth/authentication';
import type { Dependencies, UserContext } from '../context';
import { createNotFoundError } from './errors';
import { parseInput } from './input';

const MAX_PUBLIC_REQUEST_BYTES = 16 * 1024;

type Method = 'get' | 'post' | 'patch' | 'delete';
type BodyParser = ReturnType<typeof express.json>;

type RouteSchemas<Params, Query, Body> = {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
};

type RouteInput<Params, Query, Body> = {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
};

type RouteDefinition<Context, Params, Query, Body> = {
  method: Method;
  path: string;
  /** The status of a success; 200 by default. */
  status?: number;
  /** Replaces the JSON parser, for example with `express.raw()`. */
  bodyParser?: BodyParser;
  /** Returns the JSON body, or writes to `response` itself. */
  handle(context: Context, input: RouteInput<Params, Query, Body>): unknown;
} & RouteSchemas<Params, Query, Body>;

export type Route = {
  method: Method;
  path: string;
  permission: Permission | 'public';
  execute(
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ): Promise<void>;
} & RouteSchemas<unknown, unknown, unknown>;

/** Without a schema, `Value` is inferred as `unknown` and the input is withheld. */
function parseOptionalInput<Value>(
  schema: z.ZodType<Value> | undefined,
  input: unknown,
): Value {
  return (schema && parseInput(schema, input)) as Value;
}

/** Reads `?siteId=` as an absent parameter. */
function omitEmptyParameters({ query }: Request) {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

function createHandler<Context, Params, Query, Body>(
  definition: RouteDefinition<Context, Params, Query, Body>,
  maxBodyBytes: number,
) {
  // Any Content-Type is read as JSON; otherwise a mislabelled PATCH would succeed and change nothing.
  const readBody = promisify(
    definition.bodyParser ??
      express.json({ limit: maxBodyBytes, type: () => true }),
  );
  return async (context: Context, request: Request, response: Response) => {
    if (definition.params?.safeParse(request.params).success === false) {
      throw createNotFoundError('Path', request.path);
    }
    await readBody(request, response);
    response.status(definition.status ?? 200);
    const result = await definition.handle(context, {
      params: parseOptionalInput(definition.params, request.params),
      query: parseOptionalInput(definition.query, omitEmptyParameters(request)),
      body: parseOptionalInput(definition.body, request.body ?? {}),
      request,
      response,
    });
    if (!response.headersSent) {
      response.json(result);
    }
  };
}

/** Defines a route for signed-in users. The token and `permission` are checked before the body is read. */
export function defineRoute<Params, Query, Body>(
  definition: RouteDefinition<UserContext, Params, Query, Body> & {
    permission: Permission;
  },
): Route {
  const handleRequest = createHandler(definition, MAX_REQUEST_BYTES);
  return {
    ...definition,
    async execute(dependencies, request, response) {
      const context = await authenticateRequest(dependencies, request);
      requirePermission(context.user, definition.permission);
      await handleRequest(context, request, response);
      if (definition.method !== 'get') {
        context.changePublisher.publishChange(context.user.orgId);
      }
    },
  };
}

export function definePublicRoute<Params, Query, Body>(
  definition: RouteDefinition<Dependencies, Params, Query, Body>,
): Route {
  return {
    ...definition,
    permission: 'public',
    execute: createHandler(definition, MAX_PUBLIC_REQUEST_BYTES),
  };
}
