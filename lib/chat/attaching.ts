import { create } from 'zustand';
import type { Upload } from '../../utils/chat/Message';
import type { ById } from '../../utils/model/book';
import { messageOf } from '../../utils/model/errors';
import type { PickedFile } from '../files/PickedFile';
import { uploadFile } from '../files/upload';
import { changeDraft } from './sending';
import { chatOf, chatStore } from './store';

export interface Attaching {
  file: PickedFile;
  fraction: number;
  failure: string | null;
  controller: AbortController;
}

/** By event: the upload for its draft. It goes on while the person looks at another section. */
export const attachingStore = create<{ uploads: ById<Attaching> }>(() => ({ uploads: {} }));

/** Stops an upload, and takes whatever is attached off the draft. */
export function detach(eventId: string): void {
  attachingStore.getState().uploads[eventId]?.controller.abort();
  attachingStore.setState(({ uploads: { [eventId]: _over, ...uploads } }) => ({ uploads }));
  changeDraft(eventId, { attachmentFileId: null, attachment: null });
}

export function attachDocument(eventId: string, fileId: string): void {
  detach(eventId);
  changeDraft(eventId, { attachmentFileId: fileId });
}

export async function attachFile(eventId: string, file: PickedFile): Promise<void> {
  detach(eventId);
  const controller = new AbortController();
  const { signal } = controller;
  const show = (fraction: number, failure: string | null = null) =>
    signal.aborted ||
    attachingStore.setState(({ uploads }) => ({
      uploads: { ...uploads, [eventId]: { file, fraction, failure, controller } },
    }));
  show(0);
  try {
    const { fileId, ...attachment } = await uploadFile<Upload & { fileId: string }>(
      eventId,
      '/attachments',
      file,
      { signal, onProgress: show },
    );
    if (signal.aborted) return;
    detach(eventId);
    changeDraft(eventId, { attachmentFileId: fileId, attachment });
  } catch (error) {
    show(0, messageOf(error));
  }
}

chatStore.subscribe(() => {
  for (const eventId of Object.keys(attachingStore.getState().uploads)) if (!chatOf(eventId)) detach(eventId);
});
