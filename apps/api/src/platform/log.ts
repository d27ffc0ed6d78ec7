import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino } from 'pino';
import { errorCode } from './disk/disk';

const DATA_EXCEPTION = '22';

/** Drizzle's errors list a query's parameters, and parsers quote the text that they refused. */
function quotesInput(error: Error): boolean {
  return (
    error instanceof DrizzleQueryError ||
    error instanceof SyntaxError ||
    (error instanceof pg.DatabaseError && Boolean(error.code?.startsWith(DATA_EXCEPTION)))
  );
}

/** Names what may be logged, so that a field which a library adds cannot leak. */
export function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: errorCode(error),
    message: quotesInput(error) ? '[masked]' : error.message.replace(/\w+:\/\/\S+/g, '[url]'),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: describeError(error.cause),
  };
}

/** The route's pattern stands for the URL, which can hold a mailed token or a search. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
});

export function createLog(level: string): FastifyBaseLogger {
  return pino({ level, serializers: { err: describeError, req: describeRequest } });
}
