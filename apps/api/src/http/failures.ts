import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { SECOND } from '@pgc/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode } from '../platform/disk/disk';
import { DISK_FULL_CODES } from '../platform/disk/space';
import { ApiError, invalid, unavailable } from '../platform/errors';

// Node's network errors, then PostgreSQL's for lost connections, overload, deadlock and shutdown.
const OUTAGE_CODES =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|53[23]00|40P01|57P0.)$/;
// The errors that `pg` raises itself have no code.
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

const frameworkRefusals: Record<string, ApiError> = {
  FST_ERR_BAD_URL: invalid('That address is not valid'),
  FST_ERR_MAX_PARAM_LENGTH: invalid('That address is too long'),
  FST_ERR_CTP_BODY_TOO_LARGE: new ApiError(413, 'too_large', 'The request is too large'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: new ApiError(
    415,
    'unsupported_type',
    'Send the request as application/json, or a file as multipart/form-data',
  ),
  HPE_HEADER_OVERFLOW: new ApiError(431, 'too_large', "The request's headers are too large"),
  ERR_HTTP_REQUEST_TIMEOUT: new ApiError(408, 'timeout', 'The request took too long to arrive'),
};
const UNREADABLE = "The server couldn't read that request";

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) {
    return new ApiError(500, 'internal', 'Something went wrong on the server');
  }
  const code = errorCode(error) ?? '';
  const { statusCode = 500 } = error as FastifyError;
  if (frameworkRefusals[code]) return frameworkRefusals[code];
  if (statusCode < 500) return new ApiError(statusCode, 'invalid', UNREADABLE);
  if (OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(error.message)) return unavailable();
  if (DISK_FULL_CODES.test(code)) {
    return new ApiError(507, 'storage_full', "The server's disk is full. Tell whoever runs it.");
  }
  return toApiError(error.cause);
}

export function answerFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, detail } = toApiError(error);
  if (status >= 500 && (status !== 503 || !(error instanceof ApiError)))
    request.log.error({ err: error, req: request }, 'A request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (detail.retry_after_ms) reply.header('retry-after', Math.ceil(detail.retry_after_ms / SECOND));
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: detail });
}

/** For bytes that never became a request. */
export function answerBrokenHttp(error: Error, socket: Socket): void {
  const { status, detail } = frameworkRefusals[errorCode(error) ?? ''] ?? invalid(UNREADABLE);
  const body = JSON.stringify({ error: detail });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
