import { LIMITS } from '@sayslip/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ApiError, unauthorized } from './errors';

const CAUSES_NAMED = 5;

function asApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const causes = error.validation.slice(0, CAUSES_NAMED).map(issue => {
      const field = issue.instancePath.slice(1).replaceAll('/', '.');
      return `${field || error.validationContext}: ${issue.message}`;
    });
    return new ApiError(400, 'invalid_request', causes.join('; '));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = `${LIMITS.jsonBytes / 2 ** 20} MB`;
    return new ApiError(413, 'too_large', `A JSON body is at most ${limit}.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  // The account was deleted while this request was under way.
  if (
    error instanceof pg.DatabaseError &&
    error.constraint?.endsWith('_user_id_fkey')
  ) {
    return unauthorized();
  }
  return null;
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const known = asApiError(error);
  if (!known) request.log.error({ err: error }, 'request failed');
  const { status, code, message, extras } =
    known ?? new ApiError(500, 'server_error', 'The server failed. Try again.');
  if (extras.retryAfterSeconds) {
    reply.header('retry-after', extras.retryAfterSeconds);
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.status(status).send({ code, message, ...extras.details });
}
