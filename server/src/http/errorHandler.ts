import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { Logger } from '../logger';
import { HttpError } from './errors';

/** What Express and its body parsers throw for a request that they cannot read. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function convertRequestError(error: unknown): HttpError | undefined {
  const { data } = requestErrorSchema.safeParse(error);
  if (!data) {
    return undefined;
  }
  switch (data.type) {
    case 'entity.too.large':
      return new HttpError(
        413,
        'payload_too_large',
        `The request body exceeds the limit of ${data.limit} bytes`,
      );
    case 'entity.parse.failed':
      return new HttpError(
        400,
        'invalid_json',
        'The request body is not a valid JSON object',
      );
    default:
      return new HttpError(
        data.status,
        'invalid_request',
        "The request's URL or body cannot be decoded",
      );
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const httpError =
      error instanceof HttpError ? error : convertRequestError(error);
    if (!httpError) {
      logger.error(
        { error, method: request.method, route: request.route?.path },
        'Request failed',
      );
    }
    if (response.headersSent) {
      // Aborting keeps a client from treating a truncated download as complete.
      response.destroy();
      return;
    }
    const { status, code, message, details } =
      httpError ??
      new HttpError(500, 'internal_error', 'An internal error occurred');
    if (typeof details.retryAfterSeconds === 'number') {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, ...details } });
  };
}
