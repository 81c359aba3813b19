import { Refusal } from '../../utils/model/errors';
import { isId } from '../../utils/model/fields';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { sendFile } from '../files/feature';
import type { Files, StoredFile } from '../files/Files';
import type { Api } from '../http/Api';
import type { Profiles } from './Profiles';
import { toUser, type UserRow } from './users';

const PHOTOS = '/api/photos/';
/** What every device can draw. */
const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** Every member of every event downloads it. The app sends a small fraction of this. */
const PHOTO_MEGABYTES = 2;

function checkPhoto({ mimeType, sizeBytes }: StoredFile): void {
  if (!PHOTO_TYPES.includes(mimeType))
    throw new Refusal('file_type', 'A photo must be a JPEG, PNG or WebP image', 'file');
  if (sizeBytes > PHOTO_MEGABYTES * 1024 * 1024)
    throw new Refusal('too_large', `Photo exceeds ${PHOTO_MEGABYTES} MB`, 'file');
}

export const discardPhoto = (files: Files, trx: Db, { photoUrl }: UserRow): Promise<void> =>
  files.discard(trx, photoUrl ? [photoUrl.slice(PHOTOS.length)] : []);

export function addPhotoRoutes(api: Api, { db, files }: Context, profiles: Profiles): void {
  api.signedIn(
    'PUT /api/me/photo',
    { summary: "Replace the caller's photo", upload: true },
    ({ request, userId }) =>
      files.receive(request, { event: null }, async ({ file, keep }) => {
        checkPhoto(file);
        const user = await profiles.change(userId, async (before, trx) => {
          await discardPhoto(files, trx, before);
          await keep(trx);
          return { photoUrl: PHOTOS + file.id };
        });
        return toUser(user);
      }),
  );

  api.signedIn('DELETE /api/me/photo', { summary: "Remove the caller's photo" }, async ({ userId }) =>
    toUser(
      await profiles.change(userId, async (before, trx) => {
        await discardPhoto(files, trx, before);
        return { photoUrl: null };
      }),
    ),
  );

  api.open(
    'GET /api/photos/:id',
    { summary: 'A profile photo. Its address is random, and a new photo gets a new one' },
    async ({ param, reply }) => {
      const id = param('id');
      // A file of an event is never a photo, and needs a signed link.
      const photo = db.selectFrom('files').selectAll().where('id', '=', id).where('eventId', 'is', null);
      const file = isId(id) && (await photo.executeTakeFirst());
      if (!file) throw new Refusal('not_found', 'There is no such photo');
      // Kept by the device, so that faces show offline.
      reply.header('cache-control', 'private, max-age=31536000, immutable');
      return sendFile(files, reply, { ...file, name: 'photo' });
    },
  );
}
