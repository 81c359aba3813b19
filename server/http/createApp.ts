import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { Refusal } from '../../utils/model/errors';
import { LIMITS } from '../../utils/model/limits';
import { API_HEADER } from '../../utils/model/live';
import type { Settings } from '../settings';
import { sendError } from './errors';

export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL },
    // Addresses hold signed links and invitations.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);

  app.addHook('onRequest', (request, reply, done) => {
    if (request.url.startsWith('/api/')) reply.header(API_HEADER, '1').header('cache-control', 'no-store');
    done();
  });

  // Many clients name JSON on a request without a body, which the stock parser refuses.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => {
    try {
      done(null, body === '' ? undefined : JSON.parse(body as string));
    } catch {
      done(new Refusal('invalid', 'The body is not valid JSON'));
    }
  });

  await app.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 128 * 1024 },
  });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  return app;
}
