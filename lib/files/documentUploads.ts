import { create } from 'zustand';
import { keyedQueue } from '../../utils/keyedQueue';
import { isRefusal, isTemporary, messageOf } from '../../utils/model/errors';
import type { Audience } from '../../utils/model/records';
import { newId } from '../device/newId';
import { notify } from '../notices';
import type { PickedFile } from './PickedFile';
import { uploadFile } from './upload';

export interface Destination extends Audience {
  folderId: string | null;
}

export interface DocumentUpload {
  /** The document's id. Every try sends the same one, so one whose reply was lost does not double. */
  id: string;
  eventId: string;
  file: PickedFile;
  destination: Destination;
  controller: AbortController;
  /** From 0 to 1, and null while it waits for its turn. */
  progress: number | null;
  /** A temporary one is retried when the connection returns. */
  failure: { message: string; isTemporary: boolean; canRetry: boolean } | null;
}

export const uploadStore = create<{ uploads: DocumentUpload[] }>(() => ({ uploads: [] }));

const inTurn = keyedQueue();

const update = (id: string, changes: Partial<DocumentUpload>) =>
  uploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));

/** Takes the matching uploads off the list, and cancels those that are under way. */
export function dropUploads(matches: (upload: DocumentUpload) => boolean): void {
  const { uploads } = uploadStore.getState();
  const dropped = uploads.filter(matches);
  if (dropped.length === 0) return;
  for (const { controller } of dropped) controller.abort();
  uploadStore.setState({ uploads: uploads.filter(({ controller }) => !controller.signal.aborted) });
}

async function send({
  id,
  eventId,
  file,
  destination,
  controller: { signal },
}: DocumentUpload): Promise<void> {
  if (signal.aborted) return;
  update(id, { progress: 0 });
  try {
    await uploadFile(eventId, '/documents', file, {
      fields: { id, ...destination },
      signal,
      onProgress: (progress) => update(id, { progress }),
    });
    dropUploads((upload) => upload.id === id);
  } catch (error) {
    if (signal.aborted) return;
    const canRetry = !isRefusal(error, 'file_type', 'invalid');
    update(id, { failure: { message: messageOf(error), isTemporary: isTemporary(error), canRetry } });
    // The person may be in another section by now.
    notify({ text: `${file.name} was not uploaded. It waits in Documents.` });
  }
}

async function sendAll(uploads: DocumentUpload[]): Promise<void> {
  await Promise.all(uploads.map((upload) => inTurn('', () => send(upload))));
}

/** They go one at a time, whatever is on the screen. Resolves when each has arrived or failed. */
export function startUploads(eventId: string, files: PickedFile[], destination: Destination): Promise<void> {
  const fresh = files.map((file) => ({
    id: newId(),
    eventId,
    file,
    destination,
    controller: new AbortController(),
    progress: null,
    failure: null,
  }));
  uploadStore.setState(({ uploads }) => ({ uploads: [...uploads, ...fresh] }));
  return sendAll(fresh);
}

export function retryUploads(matches: (upload: DocumentUpload) => boolean): Promise<void> {
  const failed = uploadStore.getState().uploads.filter((upload) => upload.failure && matches(upload));
  for (const { id } of failed) update(id, { failure: null, progress: null });
  return sendAll(failed);
}
