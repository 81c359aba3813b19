import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** Only these fields: drivers and HTTP clients attach the row or the request that failed. */
function describeError(error: unknown): { type: string; message: string; stack: string } {
  const { name = 'Error', message = '', stack = '', code, cause } = Object(error) as NodeJS.ErrnoException;
  // A parser quotes the text that it stumbled over.
  const shown = name === 'SyntaxError' ? 'Text could not be parsed' : message;
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return {
    type: name,
    message: shown,
    stack: frames.join('\n'),
    ...(code !== undefined && { code }),
    ...(cause !== undefined && { cause: describeError(cause) }),
  };
}

/** One JSON object a line. A request's address is never among its fields, since it can be a signed link. */
export const loggerOptions = (
  settings: Settings,
  write: (line: string) => void,
): FastifyServerOptions['logger'] => ({
  level: settings.LOG_LEVEL,
  stream: { write },
  serializers: { err: describeError },
  redact: { paths: ['req', 'res', 'path', 'url'], remove: true },
});

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}
