import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { invalid } from '../platform/errors';

/** Words a fault for which the schema has no message of its own. */
const nameTheField: z.core.$ZodErrorMap = ({ path, input }) => {
  if (!path?.length) return 'The request must be a JSON object';
  return `"${path.join('.')}" is ${input === undefined ? 'required' : 'not valid'}`;
};

/** Throws a 400 that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: nameTheField });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue?.message ?? 'The request is not valid', issue?.path.join('.') || undefined);
}

/** `?before=` asks for no particular place, and must not be read as zero. */
const withoutBlanks = (query = {}) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** An absent or empty body counts as `{}`, whatever content type came with it. */
export function readJsonInput(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (_request, bytes, done) => {
      let body: unknown;
      try {
        body = JSON.parse(utf8.decode(bytes).trim() || '{}');
      } catch {
        return done(invalid('The request is not valid JSON in UTF-8'));
      }
      done(null, body);
    },
  );

  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    if (isEmpty) delete headers['content-type'];
    done();
  });

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: object | undefined) => {
    const given = httpPart === 'querystring' ? withoutBlanks(input) : input;
    try {
      return { value: parseInput(schema, given ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });
}
