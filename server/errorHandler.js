import { ZodError } from 'zod';
import { ApiError } from './errors.js';
import { formatValidationError } from './schemas/fields.js';

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError('invalid_input', formatValidationError(error));
  // Fastify and its plugins mark a malformed request with a 4xx statusCode.
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('invalid_input', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Sets the status and headers of `reply`, logs a 5xx, and returns the ApiError to present. */
export function prepareErrorReply(error, reply) {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) reply.log.error({ err: error }, 'request failed');
  if (apiError.retryAfterSec) reply.header('retry-after', apiError.retryAfterSec);
  reply.code(apiError.statusCode);
  return apiError;
}

export function handleError(error, request, reply) {
  const { code, message } = prepareErrorReply(error, reply);
  return reply.send({ code, message });
}

export function handleUnknownRoute() {
  throw new ApiError('not_found', 'No route matches the method and path');
}
