import { checkPickedFile } from '../../utils/files/fileTypes';
import { eventRequest } from '../book/eventRequest';
import type { PickedFile } from './PickedFile';
import { whileMoving } from './whileMoving';

export interface UploadOptions {
  /** Sent before the file. A list travels as JSON, and null is left out. */
  fields?: Record<string, string | string[] | null>;
  /** Cancels. The upload then rejects with something that is no Refusal, so check `signal.aborted`. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Sends a file to a route of one event. A file that is too large or of a wrong type is refused unsent. */
export async function uploadFile<Reply>(
  eventId: string,
  path: string,
  file: PickedFile,
  { fields = {}, signal: cancel, onProgress }: UploadOptions = {},
): Promise<Reply> {
  checkPickedFile(file);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== null) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  file.appendTo(form);

  return whileMoving(cancel, (signal, moved) =>
    eventRequest<Reply>(eventId, 'POST', path, form, {
      timeout: 0,
      signal,
      onUploadProgress({ loaded, total = file.sizeBytes }) {
        moved();
        onProgress?.(Math.min(1, loaded / total));
      },
    }),
  );
}
