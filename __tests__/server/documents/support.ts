import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { newEvent, pdf, uploadForm } from '../../support/client';

/** The names of the files in one of the data folder's folders. */
export function onDisk(server, folder) {
  const path = join(server.env.DATA_DIR, folder);
  return existsSync(path) ? readdirSync(path).sort() : [];
}

export async function eventWithDocuments(server, eventFields?) {
  const gala = await newEvent(server.url, eventFields);
  const { owner, path } = gala;
  return {
    ...gala,
    tryUpload: (name, bytes, fields?) =>
      owner.send('POST', `${path}/documents`, uploadForm(name, bytes, fields)),
    upload: (fields?, name = 'Plan.pdf') => owner.post(`${path}/documents`, uploadForm(name, pdf(), fields)),
    addFolder: (name, parentId = null) => owner.post(`${path}/folders`, { name, parentId }),
    linkTo: async ({ id }, person = owner) =>
      server.url + (await person.get(`${path}/documents/${id}/link`)).url,
  };
}
