import type { FileRef } from '../../utils/files/FileRef';
import { eventRequest } from '../book/eventRequest';
import { serverUrl } from '../preferences';
import { on } from '../signals';

/** By file id. A link is kept past its five minutes, since the system may still hold the picture under it. */
const links = new Map<string, string>();

export const knownPreview = (file: FileRef): string | undefined => links.get(file.fileId);

export async function renewPreview(eventId: string, file: FileRef): Promise<string> {
  const { url } = await eventRequest<{ url: string }>(eventId, 'GET', file.linkPath);
  links.set(file.fileId, serverUrl(url));
  return serverUrl(url);
}

on('closed', () => links.clear());
