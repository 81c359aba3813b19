import type { Folder } from '../model/records';

/** The folder and those above it, innermost first. */
export function folderChain(folderId: string | null, find: (id: string) => Folder | undefined): Folder[] {
  const chain: Folder[] = [];
  let folder = folderId ? find(folderId) : undefined;
  while (folder && !chain.includes(folder)) {
    chain.push(folder);
    folder = folder.parentId ? find(folder.parentId) : undefined;
  }
  return chain;
}
