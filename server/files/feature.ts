import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyReply } from 'fastify';
import { HOUR } from '../../utils/time/days';
import type { Feature } from '../context';
import type { Files, StoredFile } from './Files';

export async function sendFile(files: Files, reply: FastifyReply, file: StoredFile): Promise<FastifyReply> {
  const name = new URLSearchParams({ '': file.name })
    .toString()
    .slice(1)
    .replace(/\+/g, '%20')
    .replace(/\*/g, '%2A');
  const bytes = await files.store.open(file.id);
  return reply
    .type(file.mimeType)
    .header('content-length', file.sizeBytes)
    .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
    .header('x-content-type-options', 'nosniff')
    .send(bytes);
}

/** Half-received uploads that a killed process left. */
async function clearIncoming(folder: string): Promise<void> {
  for (const name of await readdir(folder).catch(() => [])) {
    const info = await stat(join(folder, name)).catch(() => undefined);
    if (info && info.mtimeMs < Date.now() - HOUR) await rm(join(folder, name), { force: true });
  }
}

export const filesFeature: Feature = (api, { books, files, jobs }) => {
  api.open(
    'GET /api/files/:link',
    { summary: 'Download a file by a signed link; access is checked again' },
    async ({ param, reply }) => sendFile(files, reply, await files.followLink(param('link'))),
  );

  books.observe((draft) => {
    if (!draft.deletesEvent) return;
    draft.effect(async (trx) => {
      const rows = await trx.selectFrom('files').select('id').where('eventId', '=', draft.eventId).execute();
      await files.discard(
        trx,
        rows.map(({ id }) => id),
      );
    });
  });

  jobs.every(HOUR, () => clearIncoming(files.incomingFolder));
};
