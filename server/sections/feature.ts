import { SECTION_OF } from '../../utils/access/access';
import type { SectionKind } from '../../utils/model/book';
import { RECORD_SCHEMAS } from '../../utils/model/recordSchemas';
import { serialiseList } from '../book/serialise';
import type { Feature } from '../context';
import { RawJson } from '../http/Api';
import { createRecord, deleteRecord, updateRecord } from './records';
import { clearReferences } from './references';
import { changeSchema, creationSchema } from './schemas';

export const sectionsFeature: Feature = (api, { books }) => {
  books.observe(clearReferences);

  for (const kind of Object.keys(SECTION_OF) as SectionKind[]) {
    const path = `/api/events/:eventId/${kind}` as const;
    const one = kind.slice(0, -1);
    const edit = [SECTION_OF[kind], 'edit'] as const;

    api.member(
      `GET ${path}`,
      { summary: `The ${kind} that the caller may see`, needs: [SECTION_OF[kind], 'view'] },
      ({ book, me }) => new RawJson(...serialiseList(book, me, kind)),
    );
    // A document is created by uploading its file.
    if (kind !== 'documents') {
      api.change(
        `POST ${path}`,
        { summary: `Add a ${one}`, needs: edit, body: creationSchema(RECORD_SCHEMAS[kind]) },
        (call) => createRecord(call, kind, call.body),
      );
    }
    api.change(
      `PATCH ${path}/:id`,
      { summary: `Change a ${one}`, needs: edit, body: changeSchema(RECORD_SCHEMAS[kind]) },
      (call) => updateRecord(call, kind, call.param('id'), call.body),
    );
    api.change(`DELETE ${path}/:id`, { summary: `Delete a ${one}`, needs: edit }, (call) =>
      deleteRecord(call, kind, call.param('id')),
    );
  }
};
