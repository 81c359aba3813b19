import type { Feature } from '../context';
import { RawJson } from '../http/Api';
import { serialiseUpdate } from './serialise';

export const bookFeature: Feature = (api) => {
  api.member(
    'GET /api/events/:eventId/book',
    {
      summary: 'The whole book of the caller, or what changed in it since a cursor',
      needs: 'member',
      query: ['since'],
    },
    ({ book, me, query }) => new RawJson('{', ...serialiseUpdate(book, me, query('since')).fields, '}'),
  );
};
