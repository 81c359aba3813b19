import { convertSchema } from '@sodaru/yup-to-json-schema';
import { version } from '../../package.json';
import type { RouteInfo } from './Api';
import { REPLIES } from './replies';
import { ref, REPLY_SCHEMAS } from './replySchemas';

const json = (schema: object) => ({ content: { 'application/json': { schema } } });

function describeNeed(needs: RouteInfo['needs']): string {
  return `Needs: ${typeof needs === 'string' ? needs : `${needs[1]} on ${needs[0]}`}.`;
}

function requestBody({ body, upload }: RouteInfo) {
  const file = {
    type: 'object',
    required: ['file'],
    properties: { file: { type: 'string', format: 'binary' } },
  };
  if (upload) return { content: { 'multipart/form-data': { schema: file } } };
  return body && json(convertSchema(body));
}

function responses({ method, path }: RouteInfo) {
  const reply = REPLIES[`${method} ${path}`];
  return {
    ...(reply ? { 200: { description: 'Done', ...json(reply) } } : { '2XX': { description: 'Done' } }),
    default: { description: 'Refused or failed', ...json(ref('Error')) },
  };
}

export function openApi(routes: RouteInfo[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
    }));
    const inQuery = (route.query ?? []).map((name) => ({ name, in: 'query' }));
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      summary: route.summary,
      description: describeNeed(route.needs),
      security: route.needs === 'nothing' ? [] : [{ bearer: [] }],
      parameters: [...inPath, ...inQuery].map((parameter) => ({ ...parameter, schema: { type: 'string' } })),
      requestBody: requestBody(route),
      responses: responses(route),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Production Book', version },
    components: { schemas: REPLY_SCHEMAS, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
