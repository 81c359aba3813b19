import type { BookDocument } from '../model/records';

/** A file on the server, whatever refers to it: a document or a chat message. */
export interface FileRef {
  fileId: string;
  name: string;
  mimeType: string;
  /** A download of any other size is not the file. */
  sizeBytes: number;
  /** The route, after the event's address, that answers `{ url }`. */
  linkPath: string;
}

export const fileOf = ({ id, fileId, name, mimeType, sizeBytes }: BookDocument): FileRef => ({
  fileId,
  name,
  mimeType,
  sizeBytes,
  linkPath: `/documents/${id}/link`,
});
